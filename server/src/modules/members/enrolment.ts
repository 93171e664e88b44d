import { authErrors, type Enrolment } from '@hanin/contract/auth';
import { isAdult } from '@hanin/contract/identity';
import type { Language } from '@hanin/contract/language';
import { foldText } from '@hanin/contract/text';
import { localDay } from '@hanin/contract/time';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { setPlanFor } from './current-plan';
import { refuseReservedNickname } from './nicknames';
import { refuseTakenNickname } from './profile';
import { users } from './tables';

interface Credentials {
  email: string | null;
  emailConfirmed?: boolean;
  passwordHash: string | null;
}

/** The only way that an account comes to exist. Returns its id. */
export async function enrol(
  ctx: Context,
  enrolment: Enrolment,
  credentials: Credentials,
  language: Language,
): Promise<string> {
  const { birthDate, nickname, homeRegionId, currentRegionId } = enrolment;
  const now = ctx.clock.now();
  const home = regionOf(homeRegionId, 'homeRegionId');
  regionOf(currentRegionId, 'currentRegionId');
  if (!isAdult(birthDate, localDay(now, home.timeZone))) throw new Refusal(authErrors.underage, { field: 'birthDate' });

  return ctx.transaction(async () => {
    const rows = await ctx.db
      .insert(users)
      .values({
        ...credentials,
        birthDate,
        nickname,
        nicknameKey: foldText(nickname),
        homeRegionId,
        currentRegionId,
        language,
        createdAt: now,
      })
      .returning({ id: users.id })
      .catch((error: unknown) => {
        if (violates(error, 'users_email')) throw new Refusal(authErrors.email_taken, { field: 'email' });
        return refuseTakenNickname(error);
      });
    const { id } = singleRow(rows);
    await refuseReservedNickname(ctx, id, nickname);
    if (currentRegionId !== homeRegionId) await setPlanFor(ctx, id, currentRegionId, enrolment);
    return id;
  });
}
