import * as z from 'zod';
import { defineErrors } from './errors';
import { Email, EmailCode, Password } from './identity';
import { Done, route } from './route';
import { HOUR } from './time';

export const EMAIL_CODE_LIMITS = { lifetime: HOUR, tries: 5 } as const;

export const EmailChange = z.object({ email: Email, password: Password });
export const EmailConfirmation = z.object({ code: EmailCode });

export const EmailStatus = z.object({
  /** Null for a social account, and for one whose address was taken by its true owner. */
  email: z.string().nullable(),
  confirmed: z.boolean(),
  /** Where the code that can be typed now was sent. During a change, this is the new address. */
  codeSentTo: z.string().nullable(),
});
export type EmailStatus = z.output<typeof EmailStatus>;

export const emailErrors = defineErrors({
  wrong_code: {
    status: 422,
    ko: '인증번호가 맞지 않아요. 가장 최근에 받은 메일을 확인해 주세요.',
    en: 'That code is wrong. Use the one in the latest mail.',
  },
  code_expired: {
    status: 422,
    ko: '만료되었거나 너무 여러 번 틀린 인증번호예요. 새 번호를 받아 주세요.',
    en: 'That code has expired or was tried too often. Please get a new one.',
  },
  nothing_to_confirm: { status: 409, ko: '인증할 이메일이 없어요.', en: 'There is no address to confirm.' },
  mail_failed: {
    status: 503,
    ko: '메일을 보내지 못했어요. 주소를 확인하고 잠시 뒤에 다시 시도해 주세요.',
    en: 'The mail could not be sent. Check the address, and try again shortly.',
  },
  mail_unavailable: {
    status: 409,
    ko: '이 커뮤니티는 메일을 보내지 않아요. 운영팀에 문의해 주세요.',
    en: 'This community sends no mail. Please contact its staff.',
  },
});

export const emailRoutes = {
  status: route({
    method: 'GET',
    path: '/me/email',
    access: 'read',
    summary: 'Your address, and whether it is confirmed',
    response: EmailStatus,
  }),
  change: route({
    method: 'PUT',
    path: '/me/email',
    access: 'read',
    summary: 'Change your address. Where mail is set up, the change waits for the code sent to the new one',
    body: EmailChange,
    response: EmailStatus,
  }),
  sendCode: route({
    method: 'POST',
    path: '/me/email/code',
    access: 'read',
    summary: 'Mail a new code to the address that waits to be confirmed',
    response: EmailStatus,
  }),
  confirm: route({
    method: 'POST',
    path: '/me/email/confirm',
    access: 'read',
    summary: 'Confirm your address with the mailed code',
    body: EmailConfirmation,
    response: EmailStatus,
  }),
  claim: route({
    method: 'POST',
    path: '/auth/claim-email',
    access: 'public',
    summary: 'Mail a code with which a sign-up takes this address from an account that never confirmed it',
    body: z.object({ email: Email }),
    response: Done,
  }),
};
