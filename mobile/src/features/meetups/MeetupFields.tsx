import { CATEGORIES, MEETUP_LIMITS, MEETUP_TYPES, type NewMeetup } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Labelled } from '@/components/form/Labelled';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { PlaceMap } from '@/components/map/PlaceMap';
import { Text } from '@/components/Text';
import { PhotosField } from '@/features/media/PhotoFields';
import { memberStrings } from '@/features/members/strings';
import { RegionField } from '@/features/regions/RegionField';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import { StartField } from './StartField';
import { meetupStrings } from './strings';

const strings = defineStrings({
  titleExample: ['예: 퇴근하고 순두부 한 그릇', 'e.g. Sundubu after work'],
  type: ['모임 종류', 'Type'],
  audiences: ['누구를 위한 모임인가요?', 'Who is it for?'],
  audiencesHint: [
    '고르지 않은 사람도 볼 수 있지만, 참가하려면 승인이 필요해요.',
    'Others can still see it, but always need your approval.',
  ],
  joinQuestion: ['신청할 때 물어볼 질문 (선택)', 'A question for applicants (optional)'],
  photos: ['사진 (선택)', 'Photos (optional)'],
  category: ['카테고리', 'Category'],
  duration: ['진행 시간', 'Duration'],
  map: ['만날 위치', 'Where to meet'],
  mapHint: ['지도를 눌러 위치를 골라 주세요.', 'Tap the map to choose the spot.'],
  placeName: ['장소 이름', 'Place name'],
  placeHint: ['정확한 장소는 참가가 확정된 사람에게만 보여요.', 'Only approved attendees see the exact place.'],
  capacity: ['정원', 'Capacity'],
  capacityHint: ['호스트를 포함한 인원이에요.', 'This includes you.'],
  autoAccept: ['신청하면 바로 참가', 'Accept everyone automatically'],
  autoAcceptHint: ['꺼 두면 신청을 하나씩 보고 승인해요.', 'While this is off, you approve each request.'],
  description: ['소개 (선택)', 'Description (optional)'],
  descriptionHint: [
    '모든 회원에게 보여요. 주소는 장소 이름에만 써 주세요.',
    'Every member can read this. Keep the address to the place name.',
  ],
});

const DURATIONS = [30, 60, 90, 120, 180, 240, 480];

export type MeetupValues = z.input<typeof NewMeetup>;

export function MeetupFields({
  control,
  isNew,
}: {
  control: Control<MeetupValues, unknown, NewMeetup>;
  isNew: boolean;
}): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tCommon = useStrings(commonStrings);
  const dates = useDates();
  const region = useRegion(useWatch({ control, name: 'regionId' }));
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const pin = lat.field.value == null ? undefined : { lat: lat.field.value, lng: lng.field.value };
  useFieldSummary(control, ['placeName', 'lat', 'lng'], t('map'), (place) => (
    <>
      <Text selectable>{place.placeName}</Text>
      {region && <PlaceMap label={place.placeName} city={region} pin={{ lat: place.lat, lng: place.lng }} />}
    </>
  ));

  function movePin(to: { lat: number | null; lng: number | null }): void {
    lat.field.onChange(to.lat);
    lng.field.onChange(to.lng);
  }

  return (
    <>
      {isNew && <ChoiceField control={control} name="type" label={t('type')} values={MEETUP_TYPES} labelOf={tMeetup} />}
      <TextField
        control={control}
        name="title"
        label={tCommon('title')}
        placeholder={t('titleExample')}
        limit={MEETUP_LIMITS.title}
      />
      <ChoiceField control={control} name="category" label={t('category')} values={CATEGORIES} labelOf={tMeetup} />
      <StartField control={control} region={region} />
      <ChoiceField
        control={control}
        name="durationMin"
        label={t('duration')}
        values={DURATIONS}
        labelOf={dates.duration}
      />
      {isNew && (
        <RegionField
          control={control}
          name="regionId"
          label={tCommon('region')}
          onPick={() => movePin({ lat: null, lng: null })}
        />
      )}
      <Labelled label={t('map')} hint={t('mapHint')} error={lat.fieldState.error && t('mapHint')}>
        {region && <PlaceMap label={t('map')} city={region} pin={pin} onPick={movePin} />}
      </Labelled>
      <TextField
        control={control}
        name="placeName"
        label={t('placeName')}
        hint={t('placeHint')}
        limit={MEETUP_LIMITS.placeName}
      />
      <StepperField
        control={control}
        name="capacity"
        label={t('capacity')}
        hint={t('capacityHint')}
        range={MEETUP_LIMITS.capacity}
      />
      <ToggleField control={control} name="autoAccept" label={t('autoAccept')} hint={t('autoAcceptHint')} />
      <TextField
        control={control}
        name="description"
        label={t('description')}
        hint={t('descriptionHint')}
        limit={MEETUP_LIMITS.description}
      />
      <ChoiceField
        multiple
        control={control}
        name="audiences"
        label={t('audiences')}
        hint={t('audiencesHint')}
        values={STANDINGS}
        labelOf={useStrings(memberStrings)}
      />
      <TextField control={control} name="joinQuestion" label={t('joinQuestion')} limit={MEETUP_LIMITS.joinQuestion} />
      <PhotosField control={control} name="photoUrls" label={t('photos')} max={MEETUP_LIMITS.photos} />
    </>
  );
}
