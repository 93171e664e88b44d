import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { chatErrors, chatEvents, type Outgoing, type Subject, type SubjectCard } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { kindOf } from '../../platform/content';
import { perServer, type Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { orRefuse, Refusal } from '../../platform/refusal';
import { writeAs } from '../auth/viewers';
import { attachPhotos } from '../media/photos';
import { append, appendSystemLine, type Draft } from './append';
import { hasBlocked, openDirectRoom } from './direct';
import { lockRoom, membershipOf, roleInRoom } from './membership';
import { findMessage } from './message-rows';
import { messages, roomMembers } from './tables';
import { toView, type MessageView } from './views';

const BATCH_LIMIT = 100;

interface Waiting {
  id: string;
  sender: Viewer;
  outgoing: Outgoing;
  resolve(message: MessageView): void;
  reject(error: unknown): void;
}

function photosOf({ photoUrl, photoUrls }: Outgoing): string[] | undefined {
  if (photoUrls?.length) return [...new Set(photoUrls)];
  return photoUrl ? [photoUrl] : undefined;
}

function draftOf({ id, sender, outgoing }: Waiting): Draft {
  const { clientId, text, mentions, mentionsEveryone, replyToSeq } = outgoing;
  const photoUrls = photosOf(outgoing);
  return { id, senderId: sender.id, clientId, text: text || null, photoUrls, mentions, mentionsEveryone, replyToSeq };
}

/** A subject that has gone since the message was written costs it only the card. */
async function cardOf(ctx: Context, sender: Viewer, { type, id }: Subject): Promise<SubjectCard | null> {
  const [card] = await kindOf(ctx, type).cards(ctx, sender.id, [id]);
  return card ? { type, title: card.title, link: card.link } : null;
}

async function whyRefused(ctx: Context, roomId: string, senderId: string): Promise<Refusal> {
  const [membership] = await ctx.db
    .select({ peerId: roomMembers.peerId })
    .from(roomMembers)
    .where(membershipOf(roomId, senderId));
  if (!membership?.peerId) return new Refusal(chatErrors.not_in_room);
  return new Refusal(
    (await hasBlocked(ctx, senderId, membership.peerId)) ? chatErrors.blocked_by_you : chatErrors.recipient_gone,
  );
}

/** Stores one message under the room's lock, or says why not. */
async function storeAlone(ctx: Context, waiting: Waiting): Promise<MessageView> {
  const { id, sender, outgoing } = waiting;
  const draft = draftOf(waiting);
  try {
    return await writeAs(ctx, sender, chatEvents.send.access, async () => {
      const roomId = outgoing.roomId ?? (await openDirectRoom(ctx, sender.id, orRefuse(outgoing.toUserId)));
      const about = outgoing.about && (await cardOf(ctx, sender, outgoing.about));
      if (outgoing.mentionsEveryone && !(await roleInRoom(ctx, roomId, sender.id)))
        throw new Refusal(chatErrors.hosts_only);
      if (draft.photoUrls) await attachPhotos(ctx, sender.id, { kind: 'message', id }, draft.photoUrls);
      await lockRoom(ctx, roomId);
      const [message] = await append(ctx, roomId, [{ ...draft, about }]);
      if (!message) throw await whyRefused(ctx, roomId, sender.id);
      return message;
    });
  } catch (error) {
    // A repeat gets the first result, even if its sender has since been removed.
    const repeat = await findMessage(ctx, eq(messages.senderId, sender.id), eq(messages.clientId, outgoing.clientId));
    if (!repeat) throw error;
    // It comes without the reactions since, so it must not pass for the latest copy.
    return toView(ctx, repeat.state === 'shown' ? { ...repeat, revision: 0 } : repeat);
  }
}

const isPlain = ({ outgoing }: Waiting): boolean =>
  !!outgoing.roomId && !photosOf(outgoing) && !outgoing.about && !outgoing.mentionsEveryone;

/** Stores the plain messages at the head of the queue together. Returns those that have to go one by one. */
async function storeTogether(ctx: Context, roomId: string, batch: Waiting[]): Promise<Waiting[]> {
  try {
    const stored = new Map((await append(ctx, roomId, batch.map(draftOf))).map((message) => [message.id, message]));
    return batch.filter(({ id, resolve }) => {
      const message = stored.get(id);
      if (message) resolve(message);
      return !message;
    });
  } catch (error) {
    if (violates(error, 'messages_once')) return batch;
    for (const { reject } of batch) reject(error);
    return [];
  }
}

const queuesOf = perServer(() => new Map<string, Waiting[]>());

async function drain(ctx: Context, key: string, queue: Waiting[]): Promise<void> {
  while (queue.length > 0) {
    // Lets in the messages that are already on the sockets.
    await setImmediate();
    const end = queue.findIndex((waiting, index) => index === BATCH_LIMIT || !isPlain(waiting));
    const rest =
      end === 0 ? queue.splice(0, 1) : await storeTogether(ctx, key, queue.splice(0, end < 0 ? queue.length : end));
    for (const waiting of rest) await storeAlone(ctx, waiting).then(waiting.resolve, waiting.reject);
  }
  queuesOf(ctx).delete(key);
}

/**
 * A room has one write in flight. The messages that arrive meanwhile wait in order, and share the next commit.
 * Never call this in a transaction, since the queue stores other members' messages too.
 */
export function sendMessage(ctx: Context, sender: Viewer, outgoing: Outgoing): Promise<MessageView> {
  return new Promise((resolve, reject) => {
    const key = outgoing.roomId ?? `${sender.id} to ${outgoing.toUserId}`;
    const running = queuesOf(ctx).get(key);
    const queue = running ?? [];
    queue.push({ id: randomUUID(), sender, outgoing, resolve, reject });
    if (running) return;
    queuesOf(ctx).set(key, queue);
    void drain(ctx, key, queue);
  });
}

/** `{name}` in the line stands for `aboutUserId`. It is filled when read, so no nickname is stored. */
export function postSystemLine(ctx: Context, roomId: string, line: Localized, aboutUserId?: string): Promise<void> {
  return ctx.transaction(async () => {
    await lockRoom(ctx, roomId);
    await appendSystemLine(ctx, roomId, line, aboutUserId);
  });
}
