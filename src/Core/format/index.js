export { createFormatters } from './formatters';
export {
  compareText,
  createSearchMatcher,
  filterBySearch,
  getInitials,
  normalizeSearchText,
} from './text';
