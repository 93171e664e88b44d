import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import { metresBetween, type Coordinates } from '@hanin/contract/regions';
import type { ReactElement } from 'react';
import { useController, type Path } from 'react-hook-form';
import { Labelled } from '@/components/form/Labelled';
import { TextField } from '@/components/form/TextField';
import { PlaceMap } from '@/components/map/PlaceMap';
import { confirm } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import type { NamedRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { SubmitStopped, useBeforeSubmit, useFieldSummary } from '@/lib/form-parts';
import type { Bound } from '@/lib/forms';

const strings = defineStrings({
  map: ['만날 위치', 'Where to meet'],
  mapHint: ['지도를 눌러 위치를 골라 주세요.', 'Tap the map to choose the spot.'],
  placeName: ['장소 이름', 'Place name'],
  placeHint: ['정확한 장소는 참가가 확정된 사람에게만 보여요.', 'Only approved attendees see the exact place.'],
  farTitle: ['{city}에서 {km} km 떨어진 곳이 맞나요?', 'Is it really {km} km from {city}?'],
  farMessage: ['모임은 {city} 목록에, {city} 시간으로 올라가요.', 'The meetup is listed under {city}, on its clock.'],
  farYes: ['이 위치가 맞아요', 'Yes, it is there'],
  farNo: ['다시 고르기', 'Choose again'],
});

/** Further than a large city's suburbs reach. */
const FAR_KM = 80;

interface Props<Values extends Partial<Coordinates & { placeName: string }>> extends Pick<Bound<Values>, 'control'> {
  region: NamedRegion | undefined;
}

/** A pin and its name, for a form with `lat`, `lng` and `placeName`. A new pin far outside the region asks first. */
export function PlaceField<Values extends Partial<Coordinates & { placeName: string }>>({
  control,
  region,
}: Props<Values>): ReactElement {
  const t = useStrings(strings);
  const lat = useController({ control, name: 'lat' as Path<Values> });
  const lng = useController({ control, name: 'lng' as Path<Values> });
  const pin = lat.field.value == null ? undefined : { lat: Number(lat.field.value), lng: Number(lng.field.value) };
  useFieldSummary(control, ['placeName', 'lat', 'lng'], t('map'), (place) => (
    <>
      <Text selectable>{place.placeName}</Text>
      {region && <PlaceMap label={place.placeName} city={region} pin={{ lat: place.lat, lng: place.lng }} />}
    </>
  ));

  const isMoved = lat.fieldState.isDirty || lng.fieldState.isDirty;
  useBeforeSubmit(control, async () => {
    if (!region || !pin || !isMoved) return;
    const slots = { city: region.name, km: Math.round(metresBetween(region, pin) / 1000) };
    const question = {
      title: t('farTitle', slots),
      message: t('farMessage', slots),
      confirmLabel: t('farYes'),
      cancelLabel: t('farNo'),
    };
    if (slots.km > FAR_KM && !(await confirm(question))) throw new SubmitStopped();
  });

  function movePin(to: Coordinates): void {
    lat.field.onChange(to.lat);
    lng.field.onChange(to.lng);
  }

  const hint = (
    <Text as="caption" tone="muted" style={{ flexShrink: 1, maxWidth: '60%' }}>
      {t('mapHint')}
    </Text>
  );
  return (
    <>
      <Labelled label={t('map')} aside={!lat.fieldState.error && hint} error={lat.fieldState.error && t('mapHint')}>
        {region && <PlaceMap label={t('map')} city={region} pin={pin} onPick={movePin} />}
      </Labelled>
      <TextField
        control={control}
        name={'placeName' as Path<Values>}
        label={t('placeName')}
        hint={t('placeHint')}
        limit={MEETUP_LIMITS.placeName}
      />
    </>
  );
}
