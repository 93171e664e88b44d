import type { RateRule } from '../../platform/rate-limit';

// Per network address, with room for 50 people and their typos on one café network.
export const SIGN_UP_RATE: RateRule = { name: 'sign-up', points: 200, seconds: 3600 };
export const SIGN_IN_RATE: RateRule = { name: 'sign-in', points: 300, seconds: 600 };
export const CLAIM_RATE: RateRule = { name: 'claim-email', points: 20, seconds: 3600 };
// Per network address and account together, so that a stranger elsewhere cannot lock a member out.
export const GUESS_RATE: RateRule = { name: 'guess', points: 10, seconds: 600 };
