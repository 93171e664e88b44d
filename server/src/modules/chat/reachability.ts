import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { chatSettings, roomMembers, rooms } from './tables';

/**
 * Whether a member's settings let the viewer message them, so that a list offers no button that would be refused.
 * A chat that the two already have stays open whatever the settings say.
 */
export function acceptsChatFrom(viewerId: SQLWrapper, userId: SQLWrapper): SQL<boolean> {
  const sharesRoom = sql`exists (select from ${roomMembers} mine
    join ${roomMembers} theirs on theirs.room_id = mine.room_id and theirs.user_id = ${userId}
    join ${rooms} on ${rooms.id} = mine.room_id
    where mine.user_id = ${viewerId}
      and (${rooms.kind} = 'direct' or (${chatSettings.acceptFrom} = 'meetups' and ${rooms.meetupId} is not null)))`;
  return sql`coalesce((${sql`select ${chatSettings.acceptFrom} = 'everyone' or ${sharesRoom}
    from ${chatSettings} where ${chatSettings.userId} = ${userId}`}), true)`;
}
