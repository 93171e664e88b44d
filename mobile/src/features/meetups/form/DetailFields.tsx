import { MEETUP_LIMITS, RSVP_MODES } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { PhotosField } from '@/features/media/PhotoFields';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { RegionField } from '@/features/regions/RegionField';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { MeetupControl } from './values';

const strings = defineStrings({
  duration: ['진행 시간', 'Duration'],
  capacity: ['정원', 'Capacity'],
  capacityHint: ['호스트를 포함한 인원이에요.', 'This includes you.'],
  weeklyCapacityHint: [
    '호스트를 포함한 최대 회원 수예요. 회차별 자리 수도 같아요.',
    'It limits both the members and the seats of each session, and includes you.',
  ],
  autoAccept: ['신청하면 바로 참가', 'Accept everyone automatically'],
  autoAcceptHint: ['꺼 두면 신청을 하나씩 보고 승인해요.', 'While this is off, you approve each request.'],
  rsvp: ['매주 참석 확인', 'Who comes each week'],
  optOut: ['불참만 알리기', 'Everyone, unless they skip'],
  optIn: ['참석할 때만 알리기', 'Only those who say so'],
  optOutHint: [
    '회원은 불참을 누르지 않으면 참석이에요. 늘 같은 사람이 모일 때 좋아요.',
    'Members are going unless they skip a week. It suits a small, steady group.',
  ],
  optInHint: [
    '회원은 참석을 눌러야 자리가 잡혀요. 회원이 많은 모임에 좋아요.',
    'Members have a seat only once they say they are going. It suits a large club.',
  ],
  allowGuests: ['한 번만 오는 게스트 받기', 'Take guests for single sessions'],
  allowGuestsHint: [
    '자리가 남은 회차에 여행자도 올 수 있어요.',
    'Travellers can come to a session that has a free seat.',
  ],
  description: ['소개 (선택)', 'Description (optional)'],
  descriptionHint: [
    '링크가 있으면 누구나 볼 수 있어요. 주소는 장소 이름에만 써 주세요.',
    'Anyone with the link can read this. Keep the address to the place name.',
  ],
  areaName: ['동네 (선택)', 'Neighbourhood (optional)'],
  areaNameHint: ['참가하기 전에도 보여요.', 'It shows before joining.'],
  feeText: ['참가비 (선택)', 'Fee (optional)'],
  feeTextHint: [
    '예: 각자 계산. 참가하기 전에도 보이고, 앱은 돈을 받지 않아요.',
    'For example, "pay for your own meal". It shows before joining. The app takes no payments.',
  ],
  joinQuestion: ['신청할 때 물어볼 질문 (선택)', 'A question for applicants (optional)'],
  joinQuestionHint: ['답은 호스트와 운영진만 봐요.', 'Only the hosts see the answers.'],
  photos: ['사진 (선택)', 'Photos (optional)'],
  audiences: ['누구를 위한 모임인가요?', 'Who is it for?'],
  audiencesHint: [
    '고르지 않은 사람도 볼 수 있지만, 참가하려면 승인이 필요해요.',
    'Others can still see it, but always need your approval.',
  ],
  unlisted: ['링크로만 찾을 수 있게', 'Reachable by link only'],
  unlistedHint: ['목록과 검색에 나오지 않아요.', 'It stays out of lists and search.'],
  womenOnly: ['여성만', 'Women only'],
  womenOnlyHint: [
    '성별을 여성으로 밝힌 회원에게만 보이고, 늘 승인이 필요해요. 성별은 확인된 정보가 아니에요. 누군가 신청한 뒤에는 바꿀 수 없어요.',
    'It shows only to members who gave their gender as female, and always needs approval. Gender is not verified. This cannot change once someone has asked to join.',
  ],
});

export const DURATIONS = [30, 60, 90, 120, 180, 240, 480];

/** The settings that have good defaults, and are folded away for a same-day meetup. */
export function DetailFields({ control, isNew }: { control: MeetupControl; isNew: boolean }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const me = useMe();
  const [type, rsvp = 'optOut', womenOnly] = useWatch({ control, name: ['type', 'rsvp', 'womenOnly'] });
  const pin = [useController({ control, name: 'lat' }), useController({ control, name: 'lng' })];
  const isWeekly = type === 'recurring';
  const toggle = (name: 'autoAccept' | 'allowGuests' | 'unlisted' | 'womenOnly'): ReactElement => (
    <ToggleField control={control} name={name} label={t(name)} hint={t(`${name}Hint`)} />
  );

  return (
    <>
      <StepperField
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t(isWeekly ? 'weeklyCapacityHint' : 'capacityHint')}
        range={MEETUP_LIMITS.capacity}
      />
      {!womenOnly && toggle('autoAccept')}
      <ChoiceField
        control={control}
        name="durationMin"
        label={t('duration')}
        values={DURATIONS}
        labelOf={dates.duration}
      />
      {isWeekly && (
        <ChoiceField
          control={control}
          name="rsvp"
          label={t('rsvp')}
          hint={t(`${rsvp}Hint`)}
          values={RSVP_MODES}
          labelOf={t}
        />
      )}
      {isWeekly && toggle('allowGuests')}
      {isNew && (
        <RegionField
          control={control}
          name="regionId"
          label={tCommon('region')}
          onPick={() => pin.forEach(({ field }) => field.onChange(null))}
        />
      )}
      {(['description', 'areaName', 'feeText', 'joinQuestion'] as const).map((name) => (
        <TextField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          hint={t(`${name}Hint`)}
          limit={MEETUP_LIMITS[name]}
        />
      ))}
      <PhotosField control={control} name="photoUrls" label={t('photos')} max={MEETUP_LIMITS.photos} />
      <ChoiceField
        multiple
        control={control}
        name="audiences"
        label={t('audiences')}
        hint={t('audiencesHint')}
        values={STANDINGS}
        labelOf={tMember}
      />
      {toggle('unlisted')}
      {(womenOnly || me.gender === 'female') && toggle('womenOnly')}
    </>
  );
}
