// A phone has its whole bundle from the start, so it waits for no download.
export { componentOf } from '@/screens/deferred';
