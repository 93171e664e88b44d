import { deflateRawSync, inflateRawSync } from 'node:zlib';

/**
 * The adapter sends a payload of over 8,000 bytes through a table, where smaller ones overtake it.
 * Pieces of this size all travel as notifications, which keep their order.
 */
const PIECE_LENGTH = 7600;

export interface Piece {
  from: number;
  index: number;
  count: number;
  text: string;
}

export function toPieces(from: number, value: unknown): Piece[] {
  const text = deflateRawSync(JSON.stringify(value), { level: 1 }).toString('base64');
  const count = Math.ceil(text.length / PIECE_LENGTH);
  return Array.from({ length: count }, (_, index) => ({
    from,
    index,
    count,
    text: text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH),
  }));
}

/** Makes a function that takes pieces, and returns each value at its last piece. */
export function pieceReader(): (piece: Piece) => unknown {
  const begun = new Map<number, string[]>();
  return ({ from, index, count, text }) => {
    const texts = index === 0 ? [] : begun.get(from);
    // A process that starts listening may hear only the end of a value.
    if (!texts) return undefined;
    texts.push(text);
    begun.set(from, texts);
    if (texts.length < count) return undefined;
    begun.delete(from);
    return JSON.parse(inflateRawSync(Buffer.from(texts.join(''), 'base64')).toString());
  };
}
