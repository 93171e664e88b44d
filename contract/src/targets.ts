import * as z from 'zod';

/** What can be reported. `post` is a quick post. */
export const TARGET_TYPES = ['user', 'meetup', 'message', 'rating', 'question', 'answer', 'post', 'listing'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** One chat message kept as evidence. */
export const SnapshotLine = z.object({
  senderId: z.string(),
  nickname: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  /** ISO 8601. */
  sentAt: z.string(),
  reported: z.boolean(),
});
export type SnapshotLine = z.output<typeof SnapshotLine>;

/** A reported item as the server saw it at the time of the report. */
export const Snapshot = z.object({
  authorId: z.string(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  conversation: z.array(SnapshotLine).optional(),
});
export type Snapshot = z.output<typeof Snapshot>;
