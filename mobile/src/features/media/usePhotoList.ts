import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useBeforeSubmit } from '@/lib/form-parts';
import { PhotoList, type Uploads } from './photo-list';

/** Uploads the photos of a form's field, and makes the form wait for them when it is submitted. */
export function usePhotoList(
  control: object,
  urls: string[],
  onChange: (urls: string[]) => void,
): { list: PhotoList; uploads: Uploads } {
  const [list] = useState(() => new PhotoList());
  // A later effect could hand over a value that a finished upload has already replaced.
  useLayoutEffect(() => list.follow(urls, onChange));
  useEffect(() => () => list.cancelUploads(), [list]);
  useBeforeSubmit(control, () => list.finish());
  return { list, uploads: useStore(list.uploads) };
}
