import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { stringsNow } from '@/i18n/strings';
import { SubmitStopped } from '@/lib/form-parts';
import { messageOf } from '@/services/api';
import { isHeld, isUnusable, pickedPhotos, uploadPhoto } from './photos';
import { pickPhotos } from './pick-photos';
import { photoStrings } from './strings';

export interface Upload {
  /** From 0 to 1. */
  progress: number;
  error?: unknown;
}

/** By the photo's held URI. */
export type Uploads = Record<string, Upload | undefined>;

/** Says which photo failed, by its place and file name, and why. */
export function describeFailure(uri: string, index: number, error: unknown): string {
  const name = pickedPhotos.get(uri)?.source.fileName;
  const slots = { number: index + 1, name: name ? ` (${name})` : '', reason: messageOf(error) };
  return stringsNow(photoStrings)('failed', slots);
}

/**
 * The photos of one form field. A photo is in the field's value from the moment it is picked, as a held URI,
 * so the draft keeps it. Its address on the server takes that place once it is uploaded.
 */
export class PhotoList {
  readonly uploads = createStore<Uploads>(() => ({}));
  private urls: string[] = [];
  private onChange?: (urls: string[]) => void;
  private picking?: Promise<void>;
  private readonly running = new Map<string, { done: Promise<void>; controller: AbortController }>();
  private readonly inTurn = pLimit(1);

  /** Takes the field's current value: uploads the photos that are new in it, and stops those that have left it. */
  follow(urls: string[], onChange = this.onChange): void {
    this.urls = urls;
    this.onChange = onChange;
    this.cancelUploads(urls);
    for (const uri of urls) if (isHeld(uri) && !this.uploads.getState()[uri]) this.upload(uri);
  }

  cancelUploads(except: string[] = []): void {
    for (const [uri, { controller }] of this.running) if (!except.includes(uri)) controller.abort();
  }

  /** Lets the member pick photos, up to `max` in the field. With `replace`, they take the place of those it has. */
  pick(max: number, { replace = false } = {}): void {
    const kept = (): string[] => (replace ? [] : this.urls);
    const picking: Promise<void> = pickPhotos(max - kept().length, () => (this.picking = picking)).then((picked) => {
      if (picked.length > 0) this.change([...kept(), ...picked]);
    });
  }

  remove(index: number): void {
    this.change(this.urls.filter((_url, at) => at !== index));
  }

  move(from: number, to: number): void {
    const urls = [...this.urls];
    urls.splice(to, 0, ...urls.splice(from, 1));
    this.change(urls);
  }

  upload(uri: string): void {
    if (this.running.has(uri)) return;
    const controller = new AbortController();
    const report = (progress: number, error?: unknown): void => this.uploads.setState({ [uri]: { progress, error } });
    report(0);
    const done = this.inTurn(() => uploadPhoto(uri, report, controller.signal))
      .then(
        (url) => this.change(this.urls.map((each) => (each === uri ? url : each))),
        (error: unknown) => report(0, error),
      )
      .finally(() => this.running.delete(uri));
    this.running.set(uri, { done, controller });
  }

  /** Waits until every photo is on the server, giving those that failed another try. Rejects, naming one that is not. */
  async finish(): Promise<void> {
    const errorOf = (uri: string): unknown => this.uploads.getState()[uri]?.error;
    for (const uri of this.urls) if (isHeld(uri) && !isUnusable(errorOf(uri))) this.upload(uri);
    do {
      await Promise.all([...this.running.values()].map(({ done }) => done));
      await this.picking;
    } while (this.running.size > 0);
    const failed = this.urls.find(isHeld);
    if (failed) throw new SubmitStopped(describeFailure(failed, this.urls.indexOf(failed), errorOf(failed)));
  }

  private change(urls: string[]): void {
    this.follow(urls);
    this.onChange?.(urls);
  }
}
