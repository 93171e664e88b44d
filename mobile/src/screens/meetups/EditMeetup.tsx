import { meetupRoutes, NewMeetup, type MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { FormScreen } from '@/components/form/FormScreen';
import { Screen } from '@/components/layout/Screen';
import { TitleBar } from '@/components/layout/TitleBar';
import { Loaded } from '@/components/state/Loaded';
import { MeetupFields } from '@/features/meetups/form/MeetupFields';
import { valuesOf } from '@/features/meetups/form/values';
import { HostOnly } from '@/features/meetups/HostOnly';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { fetchFresh, useApi } from '@/lib/queries';
import { useEditForm } from '@/lib/useEditForm';
import { goBack } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';

const strings = defineStrings({
  title: ['모임 수정', 'Edit meetup'],
  reach: [
    '시간과 장소는 다가오는 회차에 모두 적용돼요. 따로 바꾼 회차와 취소한 회차는 그대로예요.',
    'A new time or place applies to the coming sessions. Those that you changed singly stay as they are, and cancelled ones stay cancelled.',
  ],
});

function EditForm({ meetup }: { meetup: MeetupDetail }): ReactElement {
  const t = useStrings(strings);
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
      title={t('title')}
      form={form}
      submitLabel={useStrings(commonStrings)('save')}
      submit={form.save}
      onDone={goBack}
    >
      {meetup.type === 'recurring' && <Callout text={t('reach')} />}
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
