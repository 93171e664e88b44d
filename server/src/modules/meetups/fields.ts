import { isDeepStrictEqual } from 'node:util';
import { CATEGORY_NAMES, type NewMeetup } from '@hanin/contract/meetups';
import { searchFields } from '../../platform/database/search';
import type { Authors, Meetup } from './tables';

/** The fields that hold what a member wrote. */
export const MEETUP_TEXTS = ['title', 'description', 'placeName', 'areaName', 'feeText', 'joinQuestion'] as const;
export const SESSION_TEXTS = ['placeName', 'note', 'cancelReason'] as const;
export const PLACE_FIELDS = ['placeName', 'lat', 'lng'] as const;

type Normalised = 'areaName' | 'feeText' | 'joinQuestion' | 'autoAccept' | 'rsvp' | 'allowGuests';

/** The stored fields that follow from what the host entered. */
export function derivedFields(
  input: Pick<NewMeetup, Normalised | 'type' | 'title' | 'description' | 'category' | 'womenOnly'>,
): Pick<Meetup, Normalised> & ReturnType<typeof searchFields> {
  const isWeekly = input.type === 'recurring';
  const { ko, en } = CATEGORY_NAMES[input.category];
  return {
    ...searchFields(input.title, input.description, input.areaName ?? '', ko, en),
    areaName: input.areaName || null,
    feeText: input.feeText || null,
    joinQuestion: input.joinQuestion || null,
    autoAccept: input.autoAccept && !input.womenOnly,
    rsvp: isWeekly ? input.rsvp : 'optOut',
    allowGuests: isWeekly && input.allowGuests,
  };
}

/** Those of the fields to which an edit gives a new value. */
export function changedFields<Field extends string>(
  fields: readonly Field[],
  stored: Record<NoInfer<Field>, unknown>,
  edit: Partial<Record<NoInfer<Field>, unknown>>,
): Field[] {
  return fields.filter(
    (field) => edit[field] !== undefined && !isDeepStrictEqual(edit[field] ?? '', stored[field] ?? ''),
  );
}

export function writtenBy(userId: string, fields: readonly string[]): Authors {
  return Object.fromEntries(fields.map((field) => [field, userId]));
}
