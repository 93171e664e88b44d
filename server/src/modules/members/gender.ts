import { GENDER_CHANGE_EVERY, memberErrors, type Me } from '@hanin/contract/members';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { refuseEarlyChange } from './change-intervals';
import { users } from './tables';

type Stored = Pick<typeof users.$inferSelect, 'gender' | 'genderChangedAt'>;

const woman = alias(users, 'woman');

/** The member has declared their gender as female. */
export function isWoman(userId: SQLWrapper | string): SQL<boolean> {
  return sql`exists (${sql`select from ${users} ${woman} where ${woman.id} = ${userId} and ${woman.gender} = 'female'`})`;
}

/** The columns to store for a member's choice. Giving a gender, changing it and taking it back each count as a change. */
export function genderChange(now: Date, stored: Stored, gender: Me['gender'] | undefined): Stored | undefined {
  if (gender === undefined || gender === stored.gender) return undefined;
  refuseEarlyChange(now, stored.genderChangedAt, GENDER_CHANGE_EVERY, memberErrors.gender_locked, 'gender');
  return { gender, genderChangedAt: now };
}
