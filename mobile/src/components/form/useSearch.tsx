export { useHeaderSearch as useSearch } from './useHeaderSearch';
