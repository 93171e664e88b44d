import { meetupRoutes, NewMeetup, type MeetupDetail } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { HostOnly } from '@/features/meetups/HostOnly';
import { MeetupFields, type MeetupValues } from '@/features/meetups/MeetupFields';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({ title: ['모임 수정', 'Edit meetup'] });

function valuesOf({ place, startAt, timeZone, ...meetup }: MeetupDetail): Partial<MeetupValues> {
  const { type, category, title, description, regionId, durationMin, capacity, autoAccept, audiences } = meetup;
  return {
    ...{ type, category, title, description, regionId, durationMin, capacity, autoAccept, audiences },
    photoUrls: meetup.photoUrls,
    joinQuestion: meetup.joinQuestion ?? '',
    startLocal: wallClock(startAt, timeZone),
    placeName: place?.name,
    lat: place?.lat,
    lng: place?.lng,
  };
}

function EditForm({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const { id } = meetup;
  const form = useEditForm({
    schema: NewMeetup,
    item: meetup,
    valuesOf,
    draftKey: `meetup/${id}`,
    read: () => fetchFresh(meetupRoutes.detail, { params: { id } }),
    write: (body) => api(meetupRoutes.update, { params: { id }, body }),
  });
  return (
    <FormScreen
      title={useStrings(strings)('title')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={form.save}
      onDone={goBack}
    >
      <MeetupFields control={form.control} isNew={false} />
    </FormScreen>
  );
}

export function EditMeetup(): ReactElement {
  const { id } = useParams<'EditMeetup'>();
  const query = useApi(meetupRoutes.detail, { params: { id } });
  if (query.data?.viewer.isHost) return <EditForm meetup={query.data} />;
  return (
    <Screen header={<TitleBar modal />}>
      <Loaded query={query}>{() => <HostOnly />}</Loaded>
    </Screen>
  );
}
