import * as z from 'zod';
import type { Localized } from './language';

export type ErrorStatus = 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503 | 507;

export interface ErrorKind extends Localized {
  code: string;
  status: ErrorStatus;
}

/** Each area declares its own refusals. The key is the code on the wire. */
export function defineErrors<Code extends string>(
  table: Record<Code, Omit<ErrorKind, 'code'>>,
): Record<Code, ErrorKind> {
  const entries = Object.entries<Omit<ErrorKind, 'code'>>(table);
  return Object.fromEntries(entries.map(([code, kind]) => [code, { code, ...kind }])) as Record<Code, ErrorKind>;
}

export const ErrorDetail = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorDetail = z.output<typeof ErrorDetail>;

export const ErrorBody = z.object({ error: ErrorDetail });

export const commonErrors = defineErrors({
  unauthenticated: { status: 401, ko: '다시 로그인해 주세요.', en: 'Please sign in again.' },
  forbidden: { status: 403, ko: '이 작업을 할 권한이 없어요.', en: 'You are not allowed to do that.' },
  suspended: {
    status: 403,
    ko: '이용이 정지된 동안에는 읽기만 할 수 있어요.',
    en: 'While your account is suspended you can only read.',
  },
  banned: { status: 403, ko: '이용이 영구 정지된 계정이에요.', en: 'This account has been banned.' },
  not_found: {
    status: 404,
    ko: '찾을 수 없어요. 삭제되었을 수 있어요.',
    en: 'We could not find that. It may have been removed.',
  },
  id_taken: {
    status: 409,
    ko: '이미 쓰인 ID예요. 다시 시도해 주세요.',
    en: 'That id is already in use. Please try again.',
  },
  edit_conflict: {
    status: 409,
    ko: '다른 곳에서 먼저 수정됐어요. 바뀐 내용을 확인하고 다시 저장해 주세요.',
    en: 'This was changed elsewhere. Check what changed, and save again.',
  },
  too_large: { status: 413, ko: '보낸 내용이 너무 커요.', en: 'What you sent is too large.' },
  invalid: { status: 422, ko: '입력한 내용을 확인해 주세요.', en: 'Please check what you entered.' },
  malformed: { status: 422, ko: '요청을 읽을 수 없어요.', en: 'The request could not be read.' },
  rate_limited: {
    status: 429,
    ko: '요청이 너무 많아요. {when}에 다시 시도해 주세요.',
    en: 'Too many requests. Try again {when}.',
  },
  internal: {
    status: 500,
    ko: '문제가 생겼어요. 잠시 뒤에 다시 시도해 주세요.',
    en: 'Something went wrong. Please try again shortly.',
  },
  unavailable: {
    status: 503,
    ko: '서버가 잠시 응답하지 못해요. 곧 다시 시도해 주세요.',
    en: 'The server is briefly unavailable. Please try again soon.',
  },
  storage_full: {
    status: 507,
    ko: '서버 저장 공간이 부족해서 저장하지 못했어요. 잠시 뒤에 다시 시도해 주세요.',
    en: 'The server is out of storage, so this was not saved. Please try again later.',
  },
});
