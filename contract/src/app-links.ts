/**
 * The first path segment of every link that members can share, as in `/meetups/ID`. The phone app claims these, and the
 * server's association files confirm the claim. Sign-in, password reset and policy pages stay in the browser.
 */
export const SHARED_SECTIONS = [
  'meetups',
  'questions',
  'quick-posts',
  'listings',
  'articles',
  'companions',
  'users',
] as const;
export type SharedSection = (typeof SHARED_SECTIONS)[number];
