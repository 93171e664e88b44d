import { captureException, close, init, setUser, type ErrorEvent } from './sentry-sdk';
import { useSignInState } from './sign-in';

export interface Reporter {
  send(error: unknown): void;
  stop(): Promise<void>;
}

/** An error's own wording can quote a message, and the page's address can hold a reset token. */
function withoutText({ message, logentry, extra, request, breadcrumbs, ...event }: ErrorEvent): ErrorEvent {
  const values = event.exception?.values?.map(({ value, ...exception }) => exception);
  return { ...event, exception: { values } };
}

/** Reports carry the member's id, the error's type and its stack. */
export function connectSentry(dsn: string): Reporter {
  init({
    dsn,
    sendDefaultPii: false,
    // The native SDKs skip `beforeSend`, but they obey this.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutText,
  });
  const identify = (): void => {
    const { signIn } = useSignInState.getState();
    setUser(signIn && { id: signIn.userId });
  };
  identify();
  const stopIdentifying = useSignInState.subscribe(identify);
  return {
    send: captureException,
    stop() {
      stopIdentifying();
      return close();
    },
  };
}
