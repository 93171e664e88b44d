import * as z from 'zod';
import { defineErrors } from './errors';
import { BirthDate, Email, EmailCode, NewPassword, Nickname, Password } from './identity';
import { Me, Whereabouts } from './members';
import { Done, route } from './route';
import { DAY } from './time';
import { problem } from './validation';

export const TOKEN_LIFETIME = 30 * DAY;

/** What every new member gives, whichever way they sign in. */
export const Enrolment = Whereabouts.extend({
  birthDate: BirthDate,
  nickname: Nickname,
  acceptTerms: z
    .boolean()
    .refine(Boolean, problem({ ko: '약관에 동의해야 가입할 수 있어요.', en: 'Please accept the terms to sign up.' })),
});
export type Enrolment = z.output<typeof Enrolment>;

export const SignUp = Enrolment.extend({
  email: Email,
  password: NewPassword,
  /** From `POST /auth/claim-email`, when another account holds the address without having confirmed it. */
  emailCode: EmailCode.optional(),
});
export const SignIn = z.object({ email: Email, password: Password });

export const SignedIn = z.object({ token: z.string(), user: Me });
export type SignedIn = z.output<typeof SignedIn>;

export const authErrors = defineErrors({
  underage: { status: 422, ko: '만 18세 이상만 가입할 수 있어요.', en: 'You must be 18 or older to sign up.' },
  email_taken: {
    status: 409,
    ko: '이 이메일로는 새로 가입할 수 없어요. 계정이 있다면 로그인해 주세요.',
    en: 'This email cannot be used for a new account. If you have one, sign in.',
  },
  wrong_credentials: { status: 401, ko: '이메일이나 비밀번호가 맞지 않아요.', en: 'The email or password is wrong.' },
  wrong_password: { status: 403, ko: '비밀번호가 맞지 않아요.', en: 'That password is wrong.' },
});

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/signup',
    access: 'public',
    summary: 'Create an account. Under 18 is refused and nothing is stored',
    body: SignUp,
    publicText: ['nickname'],
    response: SignedIn,
    status: 201,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/login',
    access: 'public',
    summary: 'Sign in',
    body: SignIn,
    response: SignedIn,
  }),
  renew: route({
    method: 'POST',
    path: '/auth/renew',
    access: 'account',
    summary: 'Get a token with a later expiry',
    response: SignedIn,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/logout',
    access: 'account',
    summary: 'End this sign-in and its sockets',
    response: Done,
  }),
  signOutEverywhere: route({
    method: 'POST',
    path: '/auth/logout-all',
    access: 'account',
    summary: 'End every sign-in of this account and their sockets',
    response: Done,
  }),
};
