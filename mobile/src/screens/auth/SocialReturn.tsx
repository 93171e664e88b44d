import { socialErrors, socialRoutes, type SocialProof } from '@hanin/contract/social';
import { useEffect, useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { Blank } from '@/components/state/Blank';
import { Skeleton } from '@/components/state/Skeleton';
import { finishSocialSignIn, resumeSocialSignIn } from '@/features/auth/social';
import { commonStrings } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { backTo } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api, messageOf } from '@/services/api';
import { SocialSignUp } from './SocialSignUp';

interface Outcome {
  newcomer?: SocialProof;
  failure?: string;
}

const startOver = (): void => backTo('Welcome');

async function settle(code: string | undefined, error: string | undefined): Promise<Outcome> {
  const proof = await resumeSocialSignIn(code);
  if (error === 'declined') startOver();
  else if (!proof) return { failure: socialErrors.social_expired[currentLanguage()] };
  else {
    const { signedIn } = await api(socialRoutes.signIn, { body: proof });
    if (!signedIn) return { newcomer: proof };
    await finishSocialSignIn(signedIn);
  }
  return {};
}

/** Where the browser lands after a provider's page. */
export function SocialReturn(): ReactElement {
  const t = useStrings(commonStrings);
  const { code, error } = useParams<'SocialReturn'>();
  const [{ newcomer, failure }, setOutcome] = useState<Outcome>({});
  useEffect(() => {
    settle(code, error).then(setOutcome, (cause: unknown) => setOutcome({ failure: messageOf(cause) }));
  }, [code, error]);

  if (newcomer) return <SocialSignUp proof={newcomer} onBack={startOver} />;
  return (
    <Screen>
      {failure ? (
        <Blank icon="alert-circle-outline" title={failure} action={{ label: t('toStart'), onPress: startOver }} />
      ) : (
        <Skeleton cards={1} />
      )}
    </Screen>
  );
}
