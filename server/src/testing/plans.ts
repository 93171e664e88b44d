import { companionRoutes, type Companion, type NewCompanion } from '@hanin/contract/companions';
import { memberRoutes, type Me } from '@hanin/contract/members';
import { destinationRoutes, tripRoutes, type Destination, type Trip } from '@hanin/contract/plans';
import type { RouteInput } from '@hanin/contract/route';
import type { TestMember } from './test-server';

type Member = Pick<TestMember, 'call'>;

export function changeProfile(member: Member, body: RouteInput<typeof memberRoutes.update>['body']): Promise<Me> {
  return member.call(memberRoutes.update, { body });
}

export function planTrip(member: Member, regionId: string, from: string, to = from): Promise<Trip> {
  return member.call(tripRoutes.create, { body: { regionId, from, to } });
}

export function planMove(member: Member, regionId: string, moveMonth?: string): Promise<Destination> {
  return member.call(destinationRoutes.save, { params: { regionId }, body: { moveMonth } });
}

/** A post for Berlin from 2027-02-10 to 2027-02-12, unless told otherwise. */
export function seekCompany(member: Member, fields: Partial<NewCompanion> = {}): Promise<Companion> {
  const usual = { regionId: 'de-berlin', from: '2027-02-10', to: '2027-02-12', text: '같이 저녁 드실 분 찾아요' };
  return member.call(companionRoutes.create, { body: { ...usual, ...fields } });
}
