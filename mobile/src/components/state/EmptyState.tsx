export { Blank as EmptyState } from './Blank';
