import { commonErrors } from '@hanin/contract/errors';
import { pollErrors, type NewPoll } from '@hanin/contract/polls';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { changeMessage, lockMessage } from '../chat/changes';
import { postInGroup } from '../chat/group-posts';
import { roleInRoom } from '../chat/membership';
import { setResponse } from '../chat/responses';
import { isClosed, viewFor, type MessageView } from '../chat/views';

export function createPoll(ctx: Context, userId: string, fields: NewPoll): Promise<MessageView> {
  const { question, choices, multiple, closesAt } = fields;
  return postInGroup(ctx, userId, { ...fields, kind: 'poll' }, async () => {
    const poll = { choices, multiple, closesAt: closesAt ? new Date(closesAt).toISOString() : null };
    if (isClosed(ctx, poll)) throw new Refusal(pollErrors.deadline_passed, { field: 'closesAt' });
    return { text: question, poll };
  });
}

export async function vote(ctx: Context, userId: string, id: string, given: number[]): Promise<MessageView> {
  const message = await lockMessage(ctx, userId, id);
  const poll = orRefuse(message.poll);
  const choices = [...new Set(given)];
  if (isClosed(ctx, poll)) throw new Refusal(pollErrors.poll_closed);
  if (choices.some((choice) => choice >= poll.choices.length)) throw new Refusal(pollErrors.unknown_choice);
  if (choices.length > 1 && !poll.multiple) throw new Refusal(pollErrors.one_choice_only);
  return setResponse(ctx, userId, message, { kind: 'vote', choices });
}

export async function closePoll(ctx: Context, userId: string, id: string): Promise<MessageView> {
  const message = await lockMessage(ctx, userId, id);
  const poll = orRefuse(message.poll);
  if (message.senderId !== userId && !(await roleInRoom(ctx, message.roomId, userId)))
    throw new Refusal(commonErrors.forbidden);
  if (isClosed(ctx, poll)) return viewFor(ctx, userId, message);
  const values = { poll: { ...poll, closesAt: ctx.clock.now().toISOString() } };
  return changeMessage(ctx, message, { values, viewerId: userId });
}
