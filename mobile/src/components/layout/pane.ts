import { createContext } from 'react';

/**
 * Where a screen is drawn. On a phone it is always `whole`. A wide window may show a `list`, and beside it the
 * `detail` of one of its rows, or any other screen that was opened from there (`overDetail`).
 */
export type Pane = 'whole' | 'list' | 'detail' | 'overDetail';

export const PaneContext = createContext<Pane>('whole');

/** Inside a list's pane, the id of the item that is open beside it. */
export const OpenItemContext = createContext<string | undefined>(undefined);

/** True inside the row of that item. */
export const OpenRowContext = createContext(false);
