import pLimit from 'p-limit';
import { v4 as uuid } from 'uuid';
import { confirm, toast } from '@/components/overlays/store';
import { stringsNow } from '@/i18n/strings';
import { chooseSources } from './choose-sources';
import { compressPhoto } from './compress';
import { holdCopy, holdFile } from './held-photos';
import { planCuts, type CuttingPlan } from './long-pictures';
import type { Band, PhotoSource } from './photo-source';
import { HELD, pickedPhotos } from './photos';
import { photoStrings } from './strings';

/** A decoded camera photo takes about 50 MB, so only one is open at a time. */
const inTurn = pLimit(1);

function prepare(source: PhotoSource, band: Band): string {
  const key = uuid();
  // The original is kept at once, in case the app closes before this photo's turn to be compressed.
  const kept = holdCopy(key, source.uri).catch(() => undefined);
  const prepared = inTurn(async () => {
    await kept;
    // Most browsers cannot read HEIC. The server can, so it gets the original and decides.
    const uri = source.width > 0 ? await compressPhoto(source, band).catch(() => source.uri) : source.uri;
    await holdFile(key, uri);
  });
  // If the photo could not be stored, its upload finds it missing and tells the member.
  pickedPhotos.set(HELD + key, { source, prepared: prepared.catch(() => undefined) });
  return HELD + key;
}

function acceptUnreadable({ source }: CuttingPlan): Promise<boolean> {
  const t = stringsNow(photoStrings);
  return confirm({
    title: t('tooLongTitle'),
    message: t('tooLongMessage', { name: source.fileName ?? t('photo') }),
    confirmLabel: t('addAnyway'),
    cancelLabel: t('leaveOut'),
  });
}

/**
 * Turns pictures into at most `max` held photos, cutting long screenshots into several. Their URIs are
 * given at once and survive a restart. Compression goes on in the background, and `uploadPhoto` waits for it.
 */
export async function preparePhotos(sources: PhotoSource[], max: number): Promise<string[]> {
  if (sources.length > max) toast(stringsNow(photoStrings)('tooMany', { count: max }));
  const uris: string[] = [];
  for (const plan of planCuts(sources.slice(0, max), max)) {
    if (plan.isReadable || (await acceptUnreadable(plan)))
      uris.push(...plan.bands.map((band) => prepare(plan.source, band)));
  }
  return uris;
}

/** Lets the member choose or take photos, and prepares them. `onExpected` is called once some may be on their way. */
export async function pickPhotos(max: number, onExpected?: () => void): Promise<string[]> {
  return preparePhotos(await chooseSources(max, onExpected), max);
}
