import { GENDERS, memberRoutes, type Me } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { ListRow } from '@/components/ListRow';
import { confirm } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useIsOnline } from '@/services/connectivity';

const strings = defineStrings({
  about: [
    '밝히지 않아도 돼요. 프로필에는 나오지 않고, 내 동행 글에는 원할 때만 표시할 수 있어요. 여성으로 밝히면 여성 전용 모임과 동행 글을 보고 만들 수 있어요.',
    'This is optional. It is never on your profile, and on a companion post only if you choose. Those who choose female can see and make women-only meetups and companion posts.',
  ],
  unverified: [
    '성별은 회원이 직접 밝히는 정보이고 따로 확인하지 않아요. 여성 전용 모임에 참가하면 그 모임의 회원은 내 성별을 알게 돼요.',
    'Gender is self-declared and not verified. Joining a women-only meetup reveals yours to that group.',
  ],
  confirm: ['이대로 저장할까요? ({choice})', 'Save this choice? ({choice})'],
  effect: ['저장하면 30일 동안 바꾸거나 지울 수 없어요.', 'It cannot be changed or removed for 30 days.'],
  save: ['저장', 'Save'],
  locked: ['{time}부터 다시 바꿀 수 있어요.', 'You can change it again from {time}.'],
});

export function GenderSettings(): ReactElement {
  const t = useStrings(strings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const isOnline = useIsOnline();
  const me = useMe();
  const change = useAction(memberRoutes.update, { refresh: ['companions', 'saved'], onDone: showChangedAccount });
  const labelOf = (gender: Me['gender']): string => tMember(gender ?? 'noGender');

  async function choose(gender: Me['gender']): Promise<void> {
    const question = {
      title: t('confirm', { choice: labelOf(gender) }),
      message: t('effect'),
      confirmLabel: t('save'),
    };
    if (gender !== me.gender && (await confirm(question))) change.mutate({ body: { gender } });
  }

  return (
    <Screen header={<TitleBar title={tMember('gender')} />}>
      <Body>
        <Text>{t('about')}</Text>
        <Column role="radiogroup" aria-label={tMember('gender')}>
          {[...GENDERS, null].map((gender) => (
            <ListRow
              key={String(gender)}
              label={labelOf(gender)}
              chosen={gender === me.gender}
              disabled={gender !== me.gender && (!!me.genderLockedUntil || !isOnline || change.isPending)}
              onPress={() => void choose(gender)}
            />
          ))}
        </Column>
        {!!me.genderLockedUntil && (
          <Callout icon="lock-closed-outline" text={t('locked', { time: dates.moment(me.genderLockedUntil) })} />
        )}
        <Callout text={t('unverified')} />
      </Body>
    </Screen>
  );
}
