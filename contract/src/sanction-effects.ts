import type { TargetType } from './content';
import type { Localized } from './language';
import { SAFETY_LIMITS, type Sanction } from './safety';

const { suspensionDays } = SAFETY_LIMITS;

const HIDDEN: Partial<Record<TargetType, Localized>> = {
  user: {
    ko: '프로필 사진과 소개가 가려지고, 새 1:1 대화를 시작할 수 없어요.',
    en: 'The profile shows no photo or bio, and cannot start one-to-one chats.',
  },
  meetup: {
    ko: '이 모임은 목록에서 빠지고 신청을 받지 않아요. 소개, 공지, 사진은 참가자에게도 보이지 않아요.',
    en: 'The meetup leaves the lists and takes no requests. Its description, notice and photos go for its members too.',
  },
};

const EFFECTS = {
  hidden: { ko: '신고된 내용은 다른 회원에게 보이지 않아요.', en: 'Other members no longer see the reported item.' },
  staysHidden: { ko: '정지가 끝나도 숨김은 풀리지 않아요.', en: 'It stays hidden after the suspension ends.' },
  notHidden: { ko: '신고된 내용은 숨기지 않아요.', en: 'The reported item is not hidden.' },
  nicknameReplaced: {
    ko: '새 닉네임을 정할 때까지 임시 닉네임으로 보여요.',
    en: 'A temporary nickname shows until a new one is chosen.',
  },
  suspended: {
    ko: `${suspensionDays}일 동안 읽기만 할 수 있고, 보내 둔 참가 신청은 취소돼요.`,
    en: `The account can only read for ${suspensionDays} days, and its open requests to join end.`,
  },
  requestsPause: {
    ko: '호스트로 있는 모임은 승인할 사람이 없는 동안 신청을 받지 않아요.',
    en: 'Meetups that it hosts take no requests while nobody can approve them.',
  },
  banned: {
    ko: '앱을 쓸 수 없고, 같은 이메일이나 소셜 계정으로 다시 가입할 수 없어요.',
    en: 'The account loses access, and its email or social identity cannot sign up again.',
  },
  allRemoved: {
    ko: '올린 글, 메시지, 사진이 모두 사라지고, 호스트로 있는 모임은 취소돼요.',
    en: 'All its posts, messages and photos go, and the meetups that it hosts are cancelled.',
  },
} satisfies Record<string, Localized>;

export type SanctionTerms = Pick<Sanction, 'action' | 'targetType' | 'hidesItem' | 'replacesNickname'>;

/** Everything that a sanction does, a sentence each. The moderator's sheet and the member's notice both say these. */
export function effectsOf({ action, targetType, hidesItem, replacesNickname }: SanctionTerms): Localized[] {
  const onItem = [
    ...(hidesItem ? [HIDDEN[targetType] ?? EFFECTS.hidden] : []),
    ...(replacesNickname ? [EFFECTS.nicknameReplaced] : []),
  ];
  if (action === 'hide') return onItem;
  // A meetup that was handed over outlives its writer's ban, so hiding it is an effect of its own.
  if (action === 'ban') return [EFFECTS.banned, EFFECTS.allRemoved, ...(targetType === 'meetup' ? onItem : [])];
  return [EFFECTS.suspended, EFFECTS.requestsPause, ...onItem, hidesItem ? EFFECTS.staysHidden : EFFECTS.notHidden];
}
