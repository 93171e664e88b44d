import { CATEGORIES, MEETUP_LIMITS, type NewMeetup } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateInput } from '@/components/form/DateInput';
import { Labelled } from '@/components/form/Labelled';
import { StepperField } from '@/components/form/StepperField';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/Toggle';
import { Column, Row } from '@/components/layout/Stack';
import { PlaceMap } from '@/components/map/PlaceMap';
import { RegionField } from '@/features/regions/RegionField';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { meetupStrings } from './strings';

const strings = defineStrings({
  title: ['제목', 'Title'],
  titleExample: ['퇴근하고 순두부 한 그릇', 'Sundubu after work'],
  category: ['카테고리', 'Category'],
  start: ['시작', 'Starts'],
  date: ['날짜', 'Date'],
  time: ['시간', 'Time'],
  duration: ['진행 시간', 'Duration'],
  region: ['지역', 'Region'],
  map: ['만날 위치', 'Where to meet'],
  mapHint: ['지도를 눌러 위치를 골라 주세요.', 'Tap the map to choose the spot.'],
  placeName: ['장소 이름', 'Place name'],
  placeHint: ['정확한 장소는 참가가 확정된 사람에게만 보여요.', 'Only approved attendees see the exact place.'],
  capacity: ['정원', 'Capacity'],
  capacityHint: ['호스트를 포함한 인원이에요.', 'This includes you.'],
  autoAccept: ['신청하면 바로 참가', 'Accept everyone automatically'],
  autoAcceptHint: ['끄면 호스트가 한 명씩 승인해요.', 'Turn it off to approve each request.'],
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
  const dates = useDates();
  const region = useRegion(useWatch({ control, name: 'regionId' }));
  const start = useController({ control, name: 'startLocal' });
  const lat = useController({ control, name: 'lat' });
  const lng = useController({ control, name: 'lng' });
  const [day = '', time = ''] = start.field.value.split('T');
  const pin = lat.field.value == null ? undefined : { lat: lat.field.value, lng: lng.field.value };

  function movePin(to: { lat: number | null; lng: number | null }): void {
    lat.field.onChange(to.lat);
    lng.field.onChange(to.lng);
  }

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        limit={MEETUP_LIMITS.title}
      />
      <ChoiceField control={control} name="category" label={t('category')} values={CATEGORIES} labelOf={tMeetup} />
      <Labelled
        label={t('start')}
        hint={region && tMeetup('zone', { city: region.name })}
        error={start.fieldState.error?.message}
      >
        <Row>
          <Column fill>
            <DateInput
              mode="date"
              label={t('date')}
              value={day}
              onChange={(next) => start.field.onChange(`${next}T${time}`)}
            />
          </Column>
          <Column fill>
            <DateInput
              mode="time"
              label={t('time')}
              value={time}
              onChange={(next) => start.field.onChange(`${day}T${next}`)}
            />
          </Column>
        </Row>
      </Labelled>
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
          label={t('region')}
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
    </>
  );
}
