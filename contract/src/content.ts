import * as z from 'zod';
import type { Localized } from './language';

/**
 * - `report`: members can report it, and moderators can hide it.
 * - `chatCard`: a one-to-one chat can be about it.
 * - `search`: a search of its region finds it.
 * - `save`: members can keep it in their private list.
 * - `profile`: it is listed among its author's posts.
 * - `photos`: it can hold uploaded photos.
 */
type Ability = 'report' | 'chatCard' | 'search' | 'save' | 'profile' | 'photos';

interface Kind {
  label: Localized;
  /** The app path under which each item has its page. Null for a kind that shows on another item's page. */
  path: `/${string}` | null;
  abilities: readonly Ability[];
}

/** Every kind of content that members write. The key is the kind's `type` on the wire. */
export const CONTENT_KINDS = {
  user: { label: { ko: '프로필', en: 'Profile' }, path: '/users', abilities: ['report', 'photos'] },
  meetup: {
    label: { ko: '모임', en: 'Meetup' },
    path: '/meetups',
    abilities: ['report', 'chatCard', 'search', 'save', 'photos'],
  },
  message: { label: { ko: '메시지', en: 'Message' }, path: null, abilities: ['report', 'photos'] },
  rating: { label: { ko: '후기', en: 'Rating' }, path: null, abilities: ['report'] },
  question: {
    label: { ko: '질문', en: 'Question' },
    path: '/questions',
    abilities: ['report', 'search', 'save', 'profile', 'photos'],
  },
  answer: { label: { ko: '답변', en: 'Answer' }, path: null, abilities: ['report', 'chatCard', 'save'] },
  post: {
    label: { ko: '동네 소식', en: 'Quick post' },
    path: '/quick-posts',
    abilities: ['report', 'search', 'save', 'profile', 'photos'],
  },
  listing: {
    label: { ko: '게시글', en: 'Listing' },
    path: '/listings',
    abilities: ['report', 'chatCard', 'search', 'save', 'profile', 'photos'],
  },
  article: { label: { ko: '매거진 글', en: 'Article' }, path: '/articles', abilities: ['search', 'save', 'photos'] },
  companion: {
    label: { ko: '동행 글', en: 'Companion post' },
    path: '/companions',
    abilities: ['report', 'chatCard', 'save'],
  },
} as const satisfies Record<string, Kind>;

type Kinds = typeof CONTENT_KINDS;
export type ContentType = keyof Kinds;

/** The types of the kinds that have an ability. */
export type TypeWith<Wanted extends Ability> = {
  [Type in ContentType]: Wanted extends Kinds[Type]['abilities'][number] ? Type : never;
}[ContentType];

/** The types of the kinds whose items have a page of their own. */
export type TypeWithPage = { [Type in ContentType]: Kinds[Type]['path'] extends null ? never : Type }[ContentType];

export function hasAbility<Wanted extends Ability>(type: ContentType, ability: Wanted): type is TypeWith<Wanted> {
  const { abilities }: Kind = CONTENT_KINDS[type];
  return abilities.includes(ability);
}

export function hasPage(type: ContentType): type is TypeWithPage {
  return CONTENT_KINDS[type].path !== null;
}

export function typesWith<Wanted extends Ability>(ability: Wanted): [TypeWith<Wanted>, ...TypeWith<Wanted>[]] {
  const types = (Object.keys(CONTENT_KINDS) as ContentType[]).filter((type) => hasAbility(type, ability));
  return types as ReturnType<typeof typesWith<Wanted>>;
}

/** The app path that opens an item. */
export function linkTo(type: TypeWithPage, id: string): string {
  return `${CONTENT_KINDS[type].path}/${id}`;
}

/** What can be reported. */
export const TARGET_TYPES = typesWith('report');
export type TargetType = TypeWith<'report'>;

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
  /** For a kind without a page of its own: the app path of the page that shows the item. */
  link: z.string().optional(),
  conversation: z.array(SnapshotLine).optional(),
});
export type Snapshot = z.output<typeof Snapshot>;
