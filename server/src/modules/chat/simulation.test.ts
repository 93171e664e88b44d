// The app's own chat client against the real server, over a network that fails on a seeded schedule.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { chatRoutes, UNREAD_CAP } from '@hanin/contract/chat';
import { pollRoutes } from '@hanin/contract/polls';
import { io } from 'socket.io-client';
import { expect, test, vi } from 'vitest';
import { ChatClient } from '../../../../mobile/src/features/chat/chat-client';
import { shownMessages } from '../../../../mobile/src/features/chat/timeline';
import { memoryStorage } from '../../../../mobile/test/chat-stand-ins';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { addToGroup, createGroup } from './groups';

const MESSAGES = 10_000;
const SEED = Number(process.env.SIMULATION_SEED ?? 20270106);
const server = await serverForFile();
const faults = {
  lostSends: 0,
  lostAcks: 0,
  lostEvents: 0,
  failedFetches: 0,
  failedUploads: 0,
  lostResponses: 0,
  disconnects: 0,
  restarts: 0,
};

let state = SEED;
const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
const pick = (list) => list[Math.floor(random() * list.length)];
let isStormy = true;
const outboxes = new EventEmitter();
const strikes = (fault, odds) => isStormy && random() < odds && ++faults[fault] > 0;

/** One run of the app. A restart keeps only what it had stored, and its later writes go nowhere. */
function launch(member, disk, roomIds, problems) {
  const socket = io(server.url, {
    auth: { token: member.token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  let isAlive = true;
  const listen = (name, listener) => (socket.on(name, listener), () => socket.off(name, listener));
  const transport = {
    isConnected: () => socket.connected,
    onConnect: (listener) => listen('connect', listener),
    on: (event, listener) => listen(event.name, (payload) => strikes('lostEvents', 0.002) || listener(payload)),
    async emit(event, payload) {
      if (!socket.connected || strikes('lostSends', 0.01)) throw new Error('lost');
      const ack = await socket.timeout(20_000).emitWithAck(event.name, payload);
      if (strikes('lostAcks', 0.02)) throw new Error('lost');
      return ack;
    },
    async fetchMessages(id, query) {
      if (!socket.connected || strikes('failedFetches', 0.05)) throw new Error('lost');
      return member.call(chatRoutes.messages, { params: { id }, query });
    },
    // A local photo stands for one that the member has uploaded already, which spares the server the encoding.
    async upload(photo) {
      if (strikes('failedUploads', 0.1)) throw new Error('lost');
      return photo;
    },
    async respond(id, body) {
      if (!socket.connected || strikes('lostResponses', 0.05)) throw new Error('lost');
      const message = await member.call('emoji' in body ? chatRoutes.react : pollRoutes.vote, { params: { id }, body });
      if (strikes('lostResponses', 0.05)) throw new Error('lost');
      return message;
    },
  };
  const storage = {
    list: disk.list,
    set: async (key, value) => isAlive && disk.set(key, value),
    remove: async (key) => isAlive && disk.remove(key),
  };
  const client = new ChatClient(member.id, { transport, storage, retryMs: 5 });
  const stop = client.start();
  for (const roomId of roomIds) client.timelines.open(roomId);
  client.outbox.store.subscribe(() => outboxes.emit('change'));
  const end = () => {
    isAlive = false;
    // No member of these rooms is blocked, so what is on screen up to the cursor may never skip a seq.
    for (const { messages, throughSeq } of Object.values(client.timelines.store.getState())) {
      const seqs = messages.map(({ seq }) => seq).filter((seq) => seq <= throughSeq);
      if (seqs.some((seq, index) => seq !== throughSeq - seqs.length + index + 1)) problems.push(seqs);
    }
    stop();
    socket.close();
  };
  return { client, socket, end };
}

async function readAll(member, id) {
  const all = [];
  for (let after = 0; after !== null;) {
    const page = await member.call(chatRoutes.messages, { params: { id }, query: { after, limit: 100 } });
    all.push(...page.items);
    after = page.nextCursor && Number(page.nextCursor);
  }
  return all;
}

test(
  `${MESSAGES} messages with albums, reactions and votes, through faults: every client ends equal to the server (seed ${SEED})`,
  { timeout: 900_000 },
  async () => {
    const members = await Promise.all([1, 2, 3, 4].map(() => server.member()));
    const group = await createGroup(server.ctx, { title: '방', regionId: 'de-berlin' });
    for (const { id } of members) await addToGroup(server.ctx, group, id);
    const problems = [];
    for (const member of members)
      member.photos = [await uploadPhoto(server, member), await uploadPhoto(server, member)];
    const polls = [];
    const responses = [];
    // Each member has two devices, writes to the group and to one partner, and starts with no direct room.
    const devices = [...members, ...members].map((member, index) => {
      const disk = memoryStorage();
      const device = { member, partner: members[(index % 4) ^ 1], written: [], roomIds: [group] };
      const start = () => Object.assign(device, launch(member, disk, device.roomIds, problems));
      return Object.assign(start(), { restart: () => (device.end(), start()) });
    });
    const marks = new Map();
    const waitingIn = ({ client }) => client.outbox.store.getState().filter(({ state }) => state === 'waiting');
    async function untilBacklogIs(most) {
      while (devices.flatMap(waitingIn).length > most) {
        // A device is offline for a number of messages, and none is written while this waits.
        const offline = devices.filter(({ socket }) => !socket.active);
        if (offline.flatMap(waitingIn).length > most) for (const { socket } of offline) socket.connect();
        await once(outboxes, 'change');
      }
    }

    for (let written = 0; written < MESSAGES; written += 1) {
      const device = pick(devices);
      const { client, socket, member, partner } = device;
      const roomId =
        random() < 0.96 ? group : (client.presence.getState().directRooms[partner.id] ?? device.roomIds[1]);
      if (roomId && !device.roomIds.includes(roomId)) {
        device.roomIds.push(roomId);
        client.timelines.open(roomId);
      }
      const clientId = randomUUID();
      device.written.push(clientId);
      client.outbox.add({
        clientId,
        text: `메시지 ${written}`,
        localPhotos: random() < 0.02 ? member.photos : undefined,
        ...(roomId ? { roomId, peerId: roomId === group ? undefined : partner.id } : { toUserId: partner.id }),
      });

      if (written % 1000 === 0) {
        const body = { roomId: group, question: '어디로 갈까요?', choices: ['산', '강', '바다'], multiple: true };
        polls.push(await member.call(pollRoutes.create, { body }));
      }
      const give = ({ id }, response) =>
        responses.push(
          client.responses.give(id, response).catch((error) => error.message === 'lost' || problems.push(error)),
        );
      const onScreen = client.timelines.get(group)?.messages.slice(-20) ?? [];
      if (onScreen.length > 0 && random() < 0.03) give(pick(onScreen), { emoji: pick(['👍', '❤️', '😂', null]) });
      if (random() < 0.01) give(pick(polls), { choices: pick([[0], [1], [0, 2], []]) });

      const seen = roomId && client.timelines.store.getState()[roomId]?.throughSeq;
      if (seen && random() < 0.02) {
        client.markRead(roomId, seen);
        marks.set(member.id + roomId, Math.max(seen, marks.get(member.id + roomId) ?? 0));
      }
      if (socket.connected && strikes('disconnects', 0.01)) {
        socket.disconnect();
        device.reconnectsAt = written + Math.ceil(random() * 100);
      } else if (strikes('restarts', 0.01)) device.restart();
      for (const each of devices) if (each.reconnectsAt === written && !each.socket.active) each.socket.connect();
      await untilBacklogIs(400);
    }

    isStormy = false;
    for (const { socket } of devices) if (!socket.active) socket.connect();
    await Promise.all([untilBacklogIs(0), ...responses]);
    // An album whose upload failed three times was refused, and is the only thing that may be missing.
    for (const device of devices) {
      const refused = device.client.outbox.store.getState();
      expect(refused.filter(({ localPhotos, reason }) => !localPhotos || reason)).toEqual([]);
      device.written = device.written.filter((clientId) => !device.client.outbox.find(clientId));
    }
    // A lost event that nothing followed is found at the next connect.
    for (const { socket, client, roomIds } of devices) {
      if (!socket.connected) await once(socket, 'connect');
      await once(socket.disconnect().connect(), 'connect');
      await Promise.all(roomIds.map((roomId) => client.timelines.fetchOf(roomId)));
    }

    const stored = new Map();
    for (const member of [members[0], members[2]])
      for (const { id } of (await member.call(chatRoutes.rooms, { query: {} })).items)
        stored.set(id, await readAll(member, id));
    const all = [...stored.values()].flat().filter(({ poll }) => !poll);
    expect([stored.size, all.length]).toEqual([3, devices.flatMap(({ written }) => written).length]);
    expect(all.length).toBeGreaterThan(MESSAGES - 5);
    expect(all.filter(({ photoUrls }) => photoUrls.length === 2).length).toBeGreaterThan(100);
    expect(all.filter(({ reactions }) => reactions.length > 0).length).toBeGreaterThan(100);
    const asSeen = new Map();
    expect(new Set(all.map(({ clientId }) => clientId))).toEqual(new Set(devices.flatMap(({ written }) => written)));

    for (const { client, member, written, roomIds } of devices) {
      const placeOf = new Map(written.map((clientId, place) => [clientId, place]));
      for (const roomId of roomIds) {
        const truth = stored.get(roomId);
        const places = truth.flatMap(({ clientId }) => placeOf.get(clientId) ?? []);
        expect(places).toEqual([...places].sort((a, b) => a - b));

        const timeline = () => client.timelines.store.getState()[roomId];
        expect(timeline().throughSeq).toBe(truth.length);
        while (timeline().hasOlder && member === members[0]) await client.timelines.request(roomId, 'older');
        if (!asSeen.has(member.id + roomId)) asSeen.set(member.id + roomId, await readAll(member, roomId));
        const shown = shownMessages(timeline(), member.id);
        expect(shown).toEqual(asSeen.get(member.id + roomId).slice(timeline().hasOlder ? -shown.length : 0));
      }
    }

    for (const member of members) {
      await vi.waitFor(async () => {
        const { items, totalUnread } = await member.call(chatRoutes.rooms, { query: {} });
        const expected = items
          .map(
            ({ id }) =>
              stored
                .get(id)
                .filter(({ seq, senderId }) => senderId !== member.id && seq > (marks.get(member.id + id) ?? 0)).length,
          )
          .map((count) => Math.min(count, UNREAD_CAP));
        expect([items.map(({ unread }) => unread), totalUnread]).toEqual([expected, expected[0] + expected[1]]);
      }, 10_000);
    }
    for (const device of devices) device.end();
    expect(problems).toEqual([]);
    expect(Math.min(...Object.values(faults))).toBeGreaterThan(10);
  },
);
