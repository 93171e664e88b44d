import * as z from 'zod';
import { SignedIn } from './auth';
import { defineErrors } from './errors';
import { Email, NewPassword, Password } from './identity';
import { Done, route } from './route';
import { HOUR } from './time';

export const RESET_LIFETIME = HOUR;

export const PasswordChange = z.object({ password: Password, newPassword: NewPassword });
export const ResetRequest = z.object({ email: Email });
export const PasswordReset = z.object({ token: z.string().max(100), newPassword: NewPassword });

export const passwordErrors = defineErrors({
  no_password: {
    status: 409,
    ko: '소셜 로그인으로 가입한 계정에는 비밀번호가 없어요.',
    en: 'An account made with a social sign-in has no password.',
  },
  reset_expired: {
    status: 422,
    ko: '만료되었거나 이미 쓴 링크예요. 새 링크를 받아 주세요.',
    en: 'This link has expired or was already used. Please get a new one.',
  },
});

export const passwordRoutes = {
  change: route({
    method: 'POST',
    path: '/passwords/change',
    access: 'read',
    summary: 'Change your password. Every sign-in ends and a new one starts',
    body: PasswordChange,
    response: SignedIn,
  }),
  forgot: route({
    method: 'POST',
    path: '/passwords/forgot',
    access: 'public',
    summary: 'Mail a reset link if the address is confirmed. The reply is the same for any address',
    body: ResetRequest,
    response: Done,
  }),
  reset: route({
    method: 'POST',
    path: '/passwords/reset',
    access: 'public',
    summary: 'Set a password with the token of a reset link. Every sign-in ends and a new one starts',
    body: PasswordReset,
    response: SignedIn,
  }),
};
