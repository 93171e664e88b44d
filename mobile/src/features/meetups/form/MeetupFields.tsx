import { MEETUP_LIMITS, MEETUP_TYPES } from '@hanin/contract/meetups';
import { useState, type ReactElement } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Callout } from '@/components/Callout';
import { Chip, ChipStrip } from '@/components/Chip';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useFieldSummary } from '@/lib/form-parts';
import { spacing } from '@/theme/metrics';
import { CategoryPicker } from '../CategoryPicker';
import { dotted, meetupStrings } from '../strings';
import { DetailFields } from './DetailFields';
import { PlaceField } from './PlaceField';
import { StartField } from './StartField';
import type { MeetupControl } from './values';

const strings = defineStrings({
  titleExample: ['예: 퇴근하고 순두부 한 그릇', 'e.g. Sundubu after work'],
  type: ['모임 종류', 'Type'],
  category: ['카테고리', 'Category'],
  details: ['세부 설정', 'More settings'],
  capacity: ['정원 {count}명', '{count} people'],
  automatic: ['바로 참가', 'No approval'],
  approval: ['승인 필요', 'Approval needed'],
  public: [
    '링크를 받은 사람은 가입하지 않아도 사진, 제목, 시간, 도시, 인원, 참가비, 소개를 볼 수 있어요. 장소와 참가자는 보이지 않아요.',
    'Anyone with the link sees the photo, title, time, city, seats, fee and description without signing up. They never see the place or the attendees.',
  ],
});

const ALWAYS_SHOWN = ['id', 'type', 'category', 'title', 'startLocal', 'lat', 'lng', 'placeName'];

/** The type and the category have no visible labels, so that a same-day meetup fits one screen. */
function KindFields({ control, isNew }: { control: MeetupControl; isNew: boolean }): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const { field: type } = useController({ control, name: 'type' });
  const { field: category } = useController({ control, name: 'category' });
  useFieldSummary(control, ['category'], t('category'), (values) => tMeetup(values.category));
  return (
    <View style={styles.strips}>
      {isNew && (
        <View role="group" aria-label={t('type')} style={styles.types}>
          <ChipStrip>
            {MEETUP_TYPES.map((value) => (
              <Chip
                key={value}
                label={tMeetup(value)}
                selected={value === type.value}
                onPress={() => type.onChange(value)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      <View role="group" aria-label={t('category')}>
        <CategoryPicker value={category.value} onPick={category.onChange} />
      </View>
    </View>
  );
}

export function MeetupFields({ control, isNew }: { control: MeetupControl; isNew: boolean }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const dates = useDates();
  const [type, regionId, capacity, durationMin, autoAccept, womenOnly] = useWatch({
    control,
    name: ['type', 'regionId', 'capacity', 'durationMin', 'autoAccept', 'womenOnly'],
  });
  const region = useRegion(regionId);
  const { dirtyFields, errors } = useFormState({ control });
  const [isUnfolded, setUnfolded] = useState(!isNew);
  // A draft's own settings, and any mistake, must not stay out of sight.
  const needsDetails = Object.keys({ ...dirtyFields, ...errors }).some((name) => !ALWAYS_SHOWN.includes(name));
  if (!isUnfolded && (needsDetails || womenOnly || type === 'recurring')) setUnfolded(true);

  return (
    <>
      <KindFields control={control} isNew={isNew} />
      <TextField
        control={control}
        name="title"
        label={tCommon('title')}
        placeholder={t('titleExample')}
        limit={MEETUP_LIMITS.title}
      />
      <StartField
        control={control}
        name="startLocal"
        region={region}
        mode={type === 'recurring' ? 'weekly' : isNew ? 'quick' : 'plain'}
      />
      <PlaceField control={control} region={region} />
      {isUnfolded ? (
        <DetailFields control={control} isNew={isNew} />
      ) : (
        <ListRow
          label={t('details')}
          detail={dotted(
            region?.name,
            t('capacity', { count: capacity }),
            dates.duration(durationMin),
            t(autoAccept ? 'automatic' : 'approval'),
          )}
          onPress={() => setUnfolded(true)}
        />
      )}
      <Callout icon="link-outline" text={t('public')} />
    </>
  );
}

const styles = StyleSheet.create({
  strips: { marginHorizontal: -spacing.gutter, gap: spacing.xs },
  types: { marginTop: -spacing.md },
});
