import { meetupRoutes } from '@hanin/contract/meetups';
import { sessionRoutes, type Session } from '@hanin/contract/sessions';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { openMenu } from '@/components/overlays/store';
import { Tag } from '@/components/Tag';
import { defineStrings, useStrings } from '@/i18n/strings';
import type { CacheChange } from '@/lib/optimistic';
import { changeCached, useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { isScheduled } from './sessions';
import { endOf, hasStarted, MEETUP_RESOURCES } from './state';
import { meetupStrings } from './strings';
import { useDayOf } from './when';

const strings = defineStrings({
  change: ['{day} {answer}, 바꾸기', '{day}: {answer}. Change'],
  toGoing: ['참석으로 바꾸기', 'Change to going'],
  toNotGoing: ['불참으로 바꾸기', 'Change to not going'],
});

function withAnswer({ id, meetupId }: Session, going: boolean): CacheChange[] {
  function change(session: Session): Session {
    if (session.id !== id) return session;
    const more = Number(going) - Number(session.viewer.going);
    const viewer = { ...session.viewer, going, answered: true };
    return { ...session, viewer, goingCount: session.goingCount + more, spotsLeft: session.spotsLeft - more };
  }
  return [
    changeCached(sessionRoutes.detail, { params: { id } }, change),
    changeCached(sessionRoutes.ofMeetup, { params: { id: meetupId } }, (page) => ({
      ...page,
      items: page.items.map(change),
    })),
    changeCached(sessionRoutes.toAnswer, {}, (page) => ({ ...page, items: page.items.map(change) })),
  ];
}

/** A member's "going" or "not going" for one week. It draws nothing for anyone who cannot answer. */
export function SessionAnswer({ session }: { session: Session }): ReactElement | null {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const day = useDayOf()(session);
  const now = useNow();
  const action = useAction(meetupRoutes.skipSession, {
    refresh: MEETUP_RESOURCES,
    optimistic: ({ body }) => withAnswer(session, !body.skipping),
  });
  const { going, answered, canAnswer } = session.viewer;
  const answer = (isGoing: boolean): void =>
    action.mutate({ params: { id: session.id }, body: { skipping: !isGoing } });
  if (!canAnswer || !isScheduled(session) || now >= endOf(session)) return null;

  const isStarted = hasStarted(session, now);
  if (going && isStarted) return <Tag tint="green" label={tMeetup('underWay')} />;
  if (!going && session.spotsLeft === 0) return <Tag label={tMeetup('full')} />;
  if (going || answered) {
    const label = tMeetup(going ? 'going' : 'notGoing');
    const other = { label: t(going ? 'toNotGoing' : 'toGoing'), onPress: () => answer(!going) };
    return (
      <Button
        small
        needsServer
        kind={going ? 'primary' : 'outline'}
        icon={going ? 'checkmark' : 'close'}
        label={label}
        spokenLabel={t('change', { day, answer: label })}
        onPress={() => openMenu([{ ...other, icon: going ? 'close' : 'checkmark' }], day)}
      />
    );
  }
  return (
    <>
      {(isStarted ? (['going'] as const) : (['going', 'notGoing'] as const)).map((each) => (
        <Button
          key={each}
          small
          needsServer
          kind="outline"
          label={tMeetup(each)}
          spokenLabel={`${day} ${tMeetup(each)}`}
          onPress={() => answer(each === 'going')}
        />
      ))}
    </>
  );
}
