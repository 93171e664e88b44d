import type { MeetupDetail } from '@hanin/contract/meetups';
import { SESSION_LIMITS, SessionChanges, sessionRoutes, type Session } from '@hanin/contract/sessions';
import { MINUTE, wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import type * as z from 'zod';
import { Callout } from '@/components/Callout';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { DURATIONS } from '@/features/meetups/form/DetailFields';
import { PlaceField } from '@/features/meetups/form/PlaceField';
import { StartField } from '@/features/meetups/form/StartField';
import { HostOnly } from '@/features/meetups/HostOnly';
import { isScheduled } from '@/features/meetups/sessions';
import { hasStarted, isOrganiser } from '@/features/meetups/state';
import { meetupStrings } from '@/features/meetups/strings';
import { WithSession } from '@/features/meetups/WithSession';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { useNow } from '@/lib/useNow';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  onlyThis: [
    '이 회차만 바뀌어요. 시간이나 장소를 바꾸면 회원에게 알리고, 그 뒤로는 모임 전체를 수정해도 이 회차는 그대로예요.',
    'Only this session changes. If you change its time or place, members are told, and later edits of the whole group leave it alone.',
  ],
  started: [
    '진행 중인 회차는 옮기거나 줄일 수 없고, 3시간까지 늘릴 수 있어요.',
    'A session under way cannot be moved or shortened. It can be made up to three hours longer.',
  ],
  closed: [
    '지났거나 취소된 회차예요. 다가오는 회차를 골라 수정해 주세요.',
    'This session is over or cancelled. Choose a coming one to edit.',
  ],
  duration: ['진행 시간', 'Duration'],
  note: ['안내 (선택)', 'Note (optional)'],
  noteHint: [
    '준비물이나 찾아오는 길을 적어 주세요. 장소처럼 참가가 확정된 사람에게만 보여요.',
    'What to bring, or how to get there. Like the place, only those approved see it.',
  ],
});

const EXTRA_MINUTES = [0, 30, 60, 120, SESSION_LIMITS.lengthenBy / MINUTE];

function valuesOf({ startAt, timeZone, durationMin, place, note }: Session): z.input<typeof SessionChanges> {
  const startLocal = wallClock(startAt, timeZone);
  return { startLocal, durationMin, placeName: place?.name ?? '', lat: place?.lat, lng: place?.lng, note: note ?? '' };
}

interface Props {
  meetup: MeetupDetail;
  session: Session;
}

function EditForm({ meetup, session }: Props): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const region = useRegion(meetup.regionId);
  const isStarted = hasStarted(session, useNow());
  const params = { id: session.id };
  const form = useEditForm({
    schema: SessionChanges,
    item: session,
    valuesOf,
    draftKey: `session/${session.id}`,
    read: () => fetchFresh(sessionRoutes.detail, { params }),
    write: (body) => api(sessionRoutes.update, { params, body }),
  });
  const { control } = form;
  const durations = isStarted ? EXTRA_MINUTES.map((extra) => session.durationMin + extra) : DURATIONS;
  return (
    <FormScreen
      title={useStrings(meetupStrings)('editSession')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={form.save}
      onDone={goBack}
    >
      {meetup.type === 'recurring' && <Callout text={t('onlyThis')} />}
      {isStarted ? (
        <Callout tint="amber" text={t('started')} />
      ) : (
        <StartField control={control} name="startLocal" region={region} mode="plain" />
      )}
      <PlaceField control={control} region={region} />
      <TextField control={control} name="note" label={t('note')} hint={t('noteHint')} limit={SESSION_LIMITS.note} />
      <ChoiceField
        control={control}
        name="durationMin"
        label={t('duration')}
        values={durations}
        labelOf={dates.duration}
      />
    </FormScreen>
  );
}

function Editor(props: Props): ReactElement {
  const t = useStrings(strings);
  if (isOrganiser(props.meetup) && isScheduled(props.session)) return <EditForm {...props} />;
  return (
    <Screen header={<TitleBar modal />}>
      {isOrganiser(props.meetup) ? <Blank icon="time-outline" title={t('closed')} /> : <HostOnly />}
    </Screen>
  );
}

export function EditSession(): ReactElement {
  return <WithSession modal id={useParams<'EditSession'>().id} screen={Editor} />;
}
