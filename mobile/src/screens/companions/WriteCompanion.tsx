import { companionRoutes, NewCompanion } from '@hanin/contract/companions';
import { localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { CompanionForm } from '@/features/companions/CompanionForm';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE } from '@/i18n/dates';
import { createEditable } from '@/lib/create-once';
import { useSchemaForm } from '@/lib/forms';
import { useNow } from '@/lib/useNow';

const BLANK = { text: '', activity: null, womenOnly: false, showsGender: false, showsAgeBand: false };

export function WriteCompanion(): ReactElement {
  const { currentRegionId: regionId, trips } = useMe();
  const today = localDay(useNow(), useRegion(regionId)?.timeZone ?? DEVICE_ZONE);
  const trip = trips.find((each) => each.regionId === regionId && each.to >= today);
  const days = { from: trip && trip.from > today ? trip.from : today, to: trip?.to ?? today };
  const [id] = useState(() => uuid());
  const form = useSchemaForm(NewCompanion, { ...BLANK, id, regionId, ...days }, `companion/${regionId}`);
  return <CompanionForm isNew form={form} submit={(body) => createEditable(companionRoutes, body)} />;
}
