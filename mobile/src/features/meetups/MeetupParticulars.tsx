import type { MeetupDetail } from '@hanin/contract/meetups';
import type { ReactElement } from 'react';
import { Section } from '@/components/layout/Section';
import { LinkedText } from '@/components/LinkedText';
import { Tag } from '@/components/Tag';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { MemberLine } from '@/features/members/MemberLine';
import { ScamWarnings } from '@/features/safety/ScamWarning';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAfterFirstFrame } from '@/lib/useAfterFirstFrame';
import { Sessions } from './Sessions';
import { meetupStrings } from './strings';

const strings = defineStrings({ attendees: ['함께하는 사람', 'Who is coming'] });

/** The lower half of a meetup's page. With photos and 49 attendees it is the costly half, so it waits a frame. */
export function MeetupParticulars({ meetup }: { meetup: MeetupDetail }): ReactElement | null {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  if (!useAfterFirstFrame()) return null;
  return (
    <>
      {!!meetup.description && <LinkedText selectable text={meetup.description} />}
      <ScamWarnings authorId={meetup.host.id} texts={[meetup.title, meetup.description]} />
      <PhotoStrip urls={meetup.photoUrls} />
      {meetup.type === 'recurring' && <Sessions meetup={meetup} />}
      {meetup.attendees.length > 0 && (
        <Section title={t('attendees')}>
          {meetup.attendees.map((member) => (
            <MemberLine key={member.id} member={member} end={member.skipping && <Tag label={tMeetup('skipping')} />} />
          ))}
        </Section>
      )}
    </>
  );
}
