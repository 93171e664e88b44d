import type { Message } from '@hanin/contract/chat';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ChatTransport, Response } from './transport';

interface Pending {
  messageId: string;
  response: Response;
}

function withReaction(message: Message, emoji: string | null): Message {
  const isNew = emoji !== null && !message.reactions.some((each) => each.emoji === emoji);
  const reactions = [...message.reactions, ...(isNew ? [{ emoji, count: 0, mine: false }] : [])]
    .map((each) => chosenIf(each.emoji === emoji, each))
    .filter(({ count }) => count > 0);
  return { ...message, reactions };
}

function withVote(message: Message, positions: number[]): Message {
  const { poll } = message;
  if (!poll) return message;
  const voterCount = poll.voterCount - Number(poll.choices.some(({ mine }) => mine)) + Number(positions.length > 0);
  const choices = poll.choices.map((choice, position) => chosenIf(positions.includes(position), choice));
  return { ...message, poll: { ...poll, choices, voterCount } };
}

function chosenIf<Option extends { count: number; mine: boolean }>(mine: boolean, option: Option): Option {
  return { ...option, mine, count: option.count - Number(option.mine) + Number(mine) };
}

/** The message as it will be once the server has taken the pending responses. One that it has already changes nothing. */
export function withPending(message: Message, pending: Pending[]): Message {
  return pending
    .filter(({ messageId }) => messageId === message.id && message.state === 'shown')
    .reduce(
      (soFar, { response }) =>
        'emoji' in response ? withReaction(soFar, response.emoji) : withVote(soFar, response.choices),
      message,
    );
}

/** Reactions and votes on their way to the server. They are drawn over the history, so a failure leaves no trace in it. */
export class Responses {
  readonly store = createStore<Pending[]>(() => []);
  /** In order, so that the last tap wins. */
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly transport: ChatTransport,
    private readonly onStored: (message: Message) => void,
  ) {}

  /** Rejects if the server refuses or cannot be reached. */
  async give(messageId: string, response: Response): Promise<void> {
    const pending = { messageId, response };
    this.store.setState((all) => [...all, pending], true);
    try {
      this.onStored(await this.inTurn(() => this.transport.respond(messageId, response)));
    } finally {
      this.store.setState((all) => all.filter((each) => each !== pending), true);
    }
  }
}
