export {
  EMPTY_SEARCH_CRITERIA,
  buildSearchIndex,
  hasSearchCriteria,
  searchClasses,
} from './search.js';
