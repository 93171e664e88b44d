import { meetupRoutes, NewMeetup, type MeetupDetail } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { HOUR, wallClock } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { FormScreen } from '@/components/form/FormScreen';
import { PendingScreen } from '@/components/state/PendingScreen';
import { MeetupFields, type MeetupValues } from '@/features/meetups/MeetupFields';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useRegion, useRegions, type NamedRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { keyOf } from '@/lib/queries';
import { replace } from '@/navigation/navigate';
import { queryClient, refreshResources } from '@/services/query-client';

const strings = defineStrings({ submit: ['모임 열기', 'Create meetup'] });

/** This evening at seven, or the next full hour that leaves people time to come. */
function suggestedStart(timeZone: string): string {
  const soon = `${wallClock(Date.now() + 2 * HOUR, timeZone).slice(0, 13)}:00`;
  const evening = `${soon.slice(0, 10)}T19:00`;
  return soon > evening ? soon : evening;
}

function defaultsFor(region: NamedRegion): Partial<MeetupValues> {
  return {
    id: uuid(),
    type: 'oneOff',
    category: 'food',
    title: '',
    description: '',
    placeName: '',
    regionId: region.id,
    startLocal: suggestedStart(region.timeZone),
    durationMin: 120,
    capacity: 6,
    autoAccept: false,
    audiences: [...STANDINGS],
    joinQuestion: '',
    photoUrls: [],
  };
}

function open(meetup: MeetupDetail): void {
  queryClient.setQueryData(keyOf(meetupRoutes.detail, { params: { id: meetup.id } }), meetup);
  void refreshResources(['meetups', 'home']);
  replace('MeetupPage', { id: meetup.id });
}

function CreateForm({ region }: { region: NamedRegion }): ReactElement {
  const [defaults] = useState(() => defaultsFor(region));
  const form = useSchemaForm(NewMeetup, defaults, 'meetup');
  return (
    <FormScreen
      title={useStrings(meetupStrings)('create')}
      form={form}
      submitLabel={useStrings(strings)('submit')}
      submit={(body) => createEditable(meetupRoutes, body)}
      onDone={open}
    >
      <MeetupFields control={form.control} isNew />
    </FormScreen>
  );
}

export function CreateMeetup(): ReactElement {
  const regions = useRegions();
  const region = useRegion(useMe().currentRegionId);
  return region ? <CreateForm region={region} /> : <PendingScreen modal query={regions} />;
}
