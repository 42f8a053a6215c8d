export { orderByRelevance } from './orderByRelevance.js';
export {
  buildSearchIndex,
  EMPTY_SEARCH_CRITERIA,
  hasSearchCriteria,
  isLabelSuggested,
  searchClasses,
} from './search.js';
