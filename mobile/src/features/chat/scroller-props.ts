import type { ReactElement } from 'react';

/** A list that grows at both ends without moving what is on screen. To start it somewhere else, give it a new `key`. */
export interface ScrollerProps<Row> {
  testID: string;
  rows: Row[];
  keyOf: (row: Row) => string;
  renderRow: (row: Row) => ReactElement;
  /** The row that it starts with, or -1 for the end. */
  startIndex: number;
  /** How far below the top that row starts. */
  headroom: number;
  /** While the end is in view, new rows keep it there. */
  followsEnd: boolean;
  footer: ReactElement;
  onView: (first: Row, last: Row, isAtEnd: boolean) => void;
}
