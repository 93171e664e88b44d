import { readTextDraft, useTextDraft, writeTextDraft } from '@/lib/useTextDraft';
import type { PickedMentions } from './mentions';

/** What a draft holds besides its text. */
interface DraftParts {
  replyToSeq?: number;
  mentions?: PickedMentions;
  /** Pasted or dropped photos, which wait for Send. */
  photos?: string[];
}

// A draft's id is the room's id, or the other member's in a direct room.
const partsKey = (draftId: string): string => `chat-draft/${draftId}/parts`;
const parse = (json: string): DraftParts => JSON.parse(json || '{}');

export function useDraftText(draftId: string): ReturnType<typeof useTextDraft> {
  return useTextDraft(`chat-draft/${draftId}`);
}

export function useDraftParts(draftId: string): DraftParts {
  const [json] = useTextDraft(partsKey(draftId));
  return parse(json);
}

export function readDraftParts(draftId: string): DraftParts {
  return parse(readTextDraft(partsKey(draftId)));
}

/** An undefined value removes its part. */
export function changeDraftParts(draftId: string, change: (parts: DraftParts) => DraftParts): void {
  const parts = readDraftParts(draftId);
  const json = JSON.stringify({ ...parts, ...change(parts) });
  writeTextDraft(partsKey(draftId), json === '{}' ? '' : json);
}

export function setReplyTo(draftId: string, replyToSeq: number | undefined): void {
  changeDraftParts(draftId, () => ({ replyToSeq }));
}

export function changePhotos(draftId: string, change: (photos: string[]) => string[]): void {
  const photos = change(readDraftParts(draftId).photos ?? []);
  changeDraftParts(draftId, () => ({ photos: photos.length > 0 ? photos : undefined }));
}
