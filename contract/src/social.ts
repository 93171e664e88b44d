import * as z from 'zod';
import { Enrolment, SignedIn } from './auth';
import { defineErrors } from './errors';
import { route } from './route';

export const PROVIDERS = ['kakao', 'naver', 'google', 'apple'] as const;
export const Provider = z.enum(PROVIDERS);
export type Provider = z.output<typeof Provider>;

/** The app that the browser returns to after the provider's page. Callers cannot name an address of their own. */
export const RETURN_TARGETS = ['web', 'phone'] as const;
/** The app's screen that the browser returns to, with `code` or `error` in its query. */
export const SOCIAL_RETURN_SCREEN = 'social';

export const SocialStart = z.object({
  provider: Provider,
  returnTo: z.enum(RETURN_TARGETS),
  /** The SHA-256 of the app's verifier, in hex. */
  challenge: z.hash('sha256').toLowerCase(),
});

/** The one-time code, with the verifier that only the app which started the sign-in holds. */
export const SocialProof = z.object({ code: z.string().min(1).max(100), verifier: z.string().min(32).max(128) });
export type SocialProof = z.output<typeof SocialProof>;

export const SocialSignUp = Enrolment.safeExtend(SocialProof.shape);

export const socialErrors = defineErrors({
  provider_unavailable: {
    status: 409,
    ko: '지금은 이 방법으로 로그인할 수 없어요. 잠시 뒤에 다시 시도해 주세요.',
    en: 'That way of signing in is not available now. Please try again later.',
  },
  social_expired: {
    status: 422,
    ko: '로그인을 마치지 못했어요. 처음부터 다시 시도해 주세요.',
    en: 'The sign-in could not be finished. Please start again.',
  },
  identity_barred: {
    status: 403,
    ko: '이 계정으로는 새로 가입할 수 없어요.',
    en: 'This sign-in cannot be used for a new account.',
  },
});

export const socialRoutes = {
  start: route({
    method: 'POST',
    path: '/social/start',
    access: 'public',
    summary: "Begin a social sign-in and get the provider's page",
    body: SocialStart,
    response: z.object({ url: z.string() }),
  }),
  signIn: route({
    method: 'POST',
    path: '/social/login',
    access: 'public',
    summary: 'Trade the one-time code for a sign-in. Null means no account yet, and leaves the code good for sign-up',
    body: SocialProof,
    response: z.object({ signedIn: SignedIn.nullable() }),
  }),
  signUp: route({
    method: 'POST',
    path: '/social/signup',
    access: 'public',
    summary: 'Create an account with the one-time code. Under 18 is refused and no account is made',
    body: SocialSignUp,
    publicText: ['nickname'],
    response: SignedIn,
    status: 201,
  }),
};
