import { PHOTO_LIMITS } from '@hanin/contract/media';
import type { Band, PhotoSource } from './photo-source';

/** Heights as multiples of the width. The tallest phone screens are about 2.7, and must stay in one piece. */
const TALLEST_READABLE = 3;
const COMFORTABLE = 1.5;

export interface CuttingPlan {
  source: PhotoSource;
  bands: Band[];
  /** False if there was no room to cut it, so that its text will be too small to read. */
  isReadable: boolean;
}

function piecesFor({ width, height }: PhotoSource, shape: number): number {
  return Math.max(1, Math.ceil(height / Math.max(PHOTO_LIMITS.side, width * shape)));
}

function bandsOf({ height }: PhotoSource, count: number): Band[] {
  const edge = (index: number): number => Math.round((height * index) / count);
  return Array.from({ length: count }, (_, index) => ({ top: edge(index), height: edge(index + 1) - edge(index) }));
}

/**
 * Decides how to cut long screenshots so that they stay readable, using at most `room` photos in all.
 * Each picture gets one place first, then the places that it needs, and last those that make it sharper.
 */
export function planCuts(sources: PhotoSource[], room: number): CuttingPlan[] {
  let spare = room - sources.length;
  const needs = sources.map((source) => {
    const fewest = piecesFor(source, TALLEST_READABLE);
    const isReadable = fewest - 1 <= spare;
    if (isReadable) spare -= fewest - 1;
    return { source, isReadable, count: isReadable ? fewest : 1 };
  });
  return needs.map(({ source, isReadable, count }) => {
    const extra = count > 1 ? Math.min(spare, piecesFor(source, COMFORTABLE) - count) : 0;
    spare -= extra;
    return { source, isReadable, bands: bandsOf(source, count + extra) };
  });
}
