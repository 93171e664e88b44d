import type { MemberCard } from '@hanin/contract/members';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';

export const memberStrings = defineStrings({
  resident: ['거주민', 'Resident'],
  traveller: ['여행자', 'Traveller'],
  planning: ['이주 준비', 'Planning a move'],
  hosting: ['호스트 {score}점', 'Hosting {score}'],
  participation: ['참여 {score}점', 'Participation {score}'],
  gender: ['성별', 'Gender'],
  female: ['여성', 'Female'],
  male: ['남성', 'Male'],
  noGender: ['밝히지 않음', 'Not given'],
  newInTown: ['새 이웃', 'New in town'],
});

/** Gives a member's nickname, or "deleted user". */
export function useNameOf(): (member: Pick<MemberCard, 'nickname'> | null) => string {
  const t = useStrings(commonStrings);
  return (member) => member?.nickname ?? t('deletedUser');
}
