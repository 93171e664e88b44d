import { sessionRoutes } from '@hanin/contract/sessions';
import { api } from '@/services/api';
import { saveFile } from '@/services/save-file';

export async function addSessionsToCalendar(meetupId: string): Promise<void> {
  const { ics } = await api(sessionRoutes.calendar, { params: { id: meetupId } });
  await saveFile('meetup.ics', 'text/calendar', ics);
}
