import { randomUUID } from 'node:crypto';
import { authRoutes } from '@hanin/contract/auth';
import { billRoutes } from '@hanin/contract/bills';
import { chatEvents, chatRoutes, type Message, type Outgoing } from '@hanin/contract/chat';
import { followRoutes } from '@hanin/contract/follows';
import { hostingRoutes } from '@hanin/contract/hosting';
import { inviteRoutes } from '@hanin/contract/invites';
import { pollRoutes } from '@hanin/contract/polls';
import { savedRoutes } from '@hanin/contract/saved';
import { sessionRoutes } from '@hanin/contract/sessions';
import { callerFor } from '../src/api-client';
import { postListing } from '../src/testing/community';
import { answerSession, hostMeetup, joinMeetup, sessionsOf } from '../src/testing/meetups';
import { deskOf, report } from '../src/testing/moderation';
import { uploadPhoto } from '../src/testing/photos';
import { changeProfile, planMove, planTrip, seekCompany } from '../src/testing/plans';
import { answerQuestion, askQuestion } from '../src/testing/questions';
import { signUpFields, type TestMember } from '../src/testing/test-server';
import { connectSocket } from '../src/testing/test-socket';

export interface SampleMember extends Pick<TestMember, 'id' | 'email' | 'token' | 'call'> {
  upload(): Promise<string>;
  send(outgoing: Partial<Outgoing>): Promise<Message>;
  /** The paths whose answers the sample keeps for this member, besides those that every member reads. */
  reads: string[];
}

export type Cast = Record<'host' | 'member' | 'guest' | 'moderator', SampleMember>;

export async function signUp(url: string, name: string, homeRegionId = 'de-berlin'): Promise<SampleMember> {
  const email = `sample-${name}@example.com`;
  const { token, user } = await callerFor(url)(authRoutes.signUp, { body: signUpFields({ email, homeRegionId }) });
  const socket = await connectSocket(url, token);
  return {
    id: user.id,
    email,
    token,
    reads: [],
    call: callerFor(url, token),
    upload: () => uploadPhoto({ url }, { token }),
    async send(outgoing) {
      const ack = await socket.emit(chatEvents.send, { clientId: randomUUID(), ...outgoing });
      if ('error' in ack) throw new Error(ack.error.code);
      return ack.message;
    },
  };
}

/** A weekly group with a co-host, a guest and an edited week. It meets once, and its chat has every kind of message. */
export async function addGroup({ host, member, guest }: Cast, passFirstSession: () => Promise<void>): Promise<void> {
  const group = await hostMeetup(host, { type: 'recurring', title: '예시 토요 산책 모임', rsvp: 'optIn' });
  const [first, second] = await sessionsOf(host, group);
  if (!first || !second) throw new Error('The group has no sessions.');
  await joinMeetup(member, group);
  await answerSession(member, first, true);
  await answerSession(member, second, false);
  await joinMeetup(guest, group, { sessionId: second.id });
  await host.call(sessionRoutes.update, { params: second, body: { placeName: '예시 카페', note: '예시 준비물' } });
  await host.call(hostingRoutes.addCohost, { params: { id: group.id, userId: member.id } });
  await host.call(inviteRoutes.create, { params: group, body: { approves: true } });
  await passFirstSession();

  const roomId = group.chatId ?? '';
  const album = await host.send({ roomId, photoUrls: [await host.upload(), await host.upload()] });
  await member.call(chatRoutes.react, { params: album, body: { emoji: '👍' } });
  await member.send({ roomId, text: '예시 언급이에요', mentions: [guest.id], replyToSeq: album.seq });
  const poll = await host.call(pollRoutes.create, { body: { roomId, question: '예시 투표', choices: ['산', '강'] } });
  await guest.call(pollRoutes.vote, { params: poll, body: { choices: [1] } });
  const bill = await host.call(billRoutes.create, { body: { roomId, amount: 25.01, currency: 'EUR' } });
  await member.call(billRoutes.mark, { params: { id: bill.id, userId: member.id }, body: { state: 'sent' } });

  for (const { reads } of [host, member, guest])
    reads.push(`/meetups/${group.id}/sessions`, `/sessions/${second.id}/attendees`, `/polls/${poll.id}/votes`);
  host.reads.push(`/meetups/${group.id}/invites`, `/past-sessions/${first.id}`);
}

export async function addPlans({ host, guest }: Cast): Promise<void> {
  await changeProfile(guest, { currentRegionId: 'de-berlin', gender: 'female' });
  await planTrip(guest, 'de-berlin', '2027-02-09', '2027-02-14');
  await planMove(guest, 'us-ann-arbor', '2027-09');
  await seekCompany(guest, { text: '예시 동행 글이에요', womenOnly: true });
  const answer = await answerQuestion(host, await askQuestion(guest));
  await guest.call(savedRoutes.save, { params: { type: 'answer', id: answer.id } });
  await guest.call(followRoutes.followCategory, { params: { regionId: 'de-berlin', category: 'food' } });
  guest.reads.push('/trips', '/destinations', '/companions/mine', '/saved', '/follows/categories');
}

/** A case with two reports and a screenshot, whose decision was raised. */
export async function addCase({ host, member, guest, moderator }: Cast): Promise<void> {
  const listing = await postListing(member, { title: '신고된 예시 게시글' });
  await report(host, 'listing', listing);
  await report(guest, 'listing', listing, { reason: 'scam', detail: '예시 신고', photoUrls: [await guest.upload()] });
  const desk = deskOf(moderator);
  const file = await desk.caseOn('listing', listing);
  await desk.decide(file, 'hide');
  await desk.decide(file, 'suspend', { message: '예시 안내예요' });
  moderator.reads.push('/moderation/cases?queue=closed');
}
