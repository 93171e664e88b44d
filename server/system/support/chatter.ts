import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { chatEvents, chatRoutes, type Message } from '@hanin/contract/chat';
import type { Ack } from '@hanin/contract/events';
import { io, type Socket } from 'socket.io-client';
import { callerFor } from '../../src/api-client';
import type { Member } from './installation';

const RETRY_MS = 50;

export async function history(member: Pick<Member, 'call'>, roomId: string, after = 0): Promise<Message[]> {
  const { items } = await member.call(chatRoutes.messages, { params: { id: roomId }, query: { after, limit: 100 } });
  const last = items.at(-1);
  return last ? [...items, ...(await history(member, roomId, last.seq))] : [];
}

/** What was written, as `seq clientId`, without system lines. */
export function written(messages: Iterable<Message>): string[] {
  return [...messages]
    .filter(({ system }) => !system)
    .sort((a, b) => a.seq - b.seq)
    .map(({ seq, clientId }) => `${seq} ${clientId}`);
}

/** A client that follows the chat protocol: it reconnects, fetches what it missed, and repeats what got no answer. */
export class Chatter {
  readonly socket: Socket;
  readonly seen = new Map<number, Message>();
  readonly acknowledged: Message[] = [];
  readonly refusals = new Set<string>();
  private cursor = 0;
  private isTalking = false;
  private talking?: Promise<void>;

  /** Past the first, `urls` stand for a load balancer's other choices. */
  constructor(
    private readonly token: string,
    private readonly roomId: string,
    private urls: string[],
  ) {
    this.socket = io(urls[0], { auth: { token }, transports: ['websocket'], forceNew: true, reconnection: false });
    this.socket.on(chatEvents.arrived.name, (message: Message) => {
      if (message.roomId === roomId) this.seen.set(message.seq, message);
    });
    this.socket.on('connect', () => void this.catchUp());
    for (const event of ['disconnect', 'connect_error']) this.socket.on(event, () => void this.reconnect());
  }

  /** Sends one message after another until `hush`. */
  talk(): void {
    this.isTalking = true;
    this.talking = (async () => {
      while (this.isTalking) await this.say();
    })();
  }

  /** Resolves once the message under way is acknowledged. */
  async hush(): Promise<void> {
    this.isTalking = false;
    await this.talking;
  }

  async say(): Promise<void> {
    const outgoing = { roomId: this.roomId, clientId: randomUUID(), text: '잘 들리나요?' };
    while (this.urls.length > 0) {
      const ack: Ack<typeof chatEvents.send> | undefined = this.socket.connected
        ? await this.socket.emitWithAck(chatEvents.send.name, outgoing).catch(() => undefined)
        : undefined;
      if (ack && 'message' in ack) return void this.acknowledged.push(ack.message);
      if (ack) this.refusals.add(ack.error.code);
      await setTimeout(RETRY_MS);
    }
  }

  close(): void {
    this.urls = [];
    this.isTalking = false;
    this.socket.close();
  }

  private get url(): string {
    return this.urls[0] ?? '';
  }

  private async reconnect(): Promise<void> {
    await setTimeout(RETRY_MS);
    if (this.urls.length === 0) return;
    this.urls = [...this.urls.slice(1), this.url];
    Object.assign(this.socket.io, { uri: this.url });
    this.socket.disconnect().connect();
  }

  private async catchUp(): Promise<void> {
    try {
      for (const message of await history({ call: callerFor(this.url, this.token) }, this.roomId, this.cursor)) {
        this.seen.set(message.seq, message);
        this.cursor = message.seq;
      }
    } catch {
      await setTimeout(RETRY_MS);
      if (this.socket.connected) await this.catchUp();
    }
  }
}
