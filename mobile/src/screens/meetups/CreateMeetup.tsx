import { companionRoutes } from '@hanin/contract/companions';
import { hostingRoutes } from '@hanin/contract/hosting';
import { CATEGORIES, meetupRoutes, NewMeetup, type MeetupDetail } from '@hanin/contract/meetups';
import { addDays, LocalDateTime, localDay, wallClock, weekdayOf } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { Toggle } from '@/components/form/Toggle';
import { toast } from '@/components/overlays/store';
import { PendingScreen } from '@/components/state/PendingScreen';
import { MeetupFields } from '@/features/meetups/form/MeetupFields';
import { suggestedStarts } from '@/features/meetups/form/StartField';
import { DEFAULT_VALUES, valuesOf, type MeetupValues } from '@/features/meetups/form/values';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useRegionFinder, useRegions, type NamedRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { keyOf, useApi } from '@/lib/queries';
import { replace } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import type { ParamsOf } from '@/navigation/types';
import { api } from '@/services/api';
import { queryClient, refreshResources } from '@/services/query-client';

const strings = defineStrings({
  submit: ['모임 열기', 'Create meetup'],
  tellPast: ['지난 참가자에게 알리기', 'Tell those who came last time'],
  notLinked: [
    '번개는 열었지만 동행 글에 연결하지 못했어요.',
    'The meetup is open, but your companion post could not be linked to it.',
  ],
  notTold: [
    '모임은 열었지만 지난 참가자에게 알리지 못했어요. 링크를 보내 주세요.',
    'The meetup is open, but the earlier attendees could not be told. Send them the link.',
  ],
});

/** Another screen can suggest some of the values through the address. */
function suggestedValues(
  region: NamedRegion,
  { title = '', category, day, time = '19:00', womenOnly }: ParamsOf<'CreateMeetup'>,
): Partial<MeetupValues> {
  const [soonest] = suggestedStarts(Date.now(), region.timeZone);
  const suggested = LocalDateTime.safeParse(`${day}T${time}`).data ?? '';
  return {
    ...DEFAULT_VALUES,
    title,
    category: CATEGORIES.find((each) => each === category) ?? DEFAULT_VALUES.category,
    regionId: region.id,
    womenOnly: womenOnly === 'true',
    startLocal: suggested > soonest ? suggested : soonest,
  };
}

/** The same meetup on the next day that has its weekday. */
function repeatedValues(past: MeetupDetail): Partial<MeetupValues> {
  const start = wallClock(past.startAt, past.timeZone);
  const tomorrow = addDays(localDay(Date.now(), past.timeZone), 1);
  const day = addDays(tomorrow, (weekdayOf(start) - weekdayOf(tomorrow) + 7) % 7);
  return { ...valuesOf(past), startLocal: day + start.slice(10) };
}

function open(meetup: MeetupDetail): void {
  queryClient.setQueryData(keyOf(meetupRoutes.detail, { params: { id: meetup.id } }), meetup);
  void refreshResources(['meetups', 'home', 'companions']);
  replace('MeetupPage', { id: meetup.id });
}

function CreateForm({ region, past }: { region: NamedRegion; past: MeetupDetail | undefined }): ReactElement {
  const t = useStrings(strings);
  const params = useParams<'CreateMeetup'>();
  const [defaults] = useState(() => ({
    ...(past ? repeatedValues(past) : suggestedValues(region, params)),
    id: uuid(),
  }));
  const canTell = !!past?.viewer.isHost && past.attendees.length > 0;
  const [tellsPast, setTellsPast] = useState(canTell);
  // A form that starts from suggestions has a draft of its own, so that an older draft does not replace them.
  const form = useSchemaForm(NewMeetup, defaults, ['meetup', ...Object.entries(params).flat()].join('/'));

  async function submit(body: NewMeetup): Promise<MeetupDetail> {
    const meetup = await createEditable(meetupRoutes, body);
    if (past && tellsPast) {
      const input = { params: { id: meetup.id }, body: { pastMeetupId: past.id } };
      await api(hostingRoutes.tellPastAttendees, input).catch(() => toast(t('notTold')));
    }
    if (params.companionId) {
      const input = { params: { id: params.companionId }, body: { meetupId: meetup.id } };
      await api(companionRoutes.update, input).catch(() => toast(t('notLinked')));
    }
    return meetup;
  }

  return (
    <FormScreen
      title={useStrings(meetupStrings)('create')}
      form={form}
      submitLabel={t('submit')}
      submit={submit}
      onDone={open}
    >
      {canTell && <Toggle label={t('tellPast')} value={tellsPast} onChange={setTellsPast} />}
      <MeetupFields control={form.control} isNew />
    </FormScreen>
  );
}

export function CreateMeetup(): ReactElement {
  const { again, regionId } = useParams<'CreateMeetup'>();
  const { currentRegionId } = useMe();
  const regions = useRegions();
  const findRegion = useRegionFinder();
  const past = useApi(meetupRoutes.detail, { params: { id: again ?? '' } }, { enabled: !!again });
  const region = findRegion(regionId) ?? findRegion(currentRegionId);
  if (again && !past.data) return <PendingScreen modal query={past} />;
  return region ? <CreateForm region={region} past={past.data} /> : <PendingScreen modal query={regions} />;
}
