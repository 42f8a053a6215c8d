export { orderByRelevance } from './orderByRelevance.js';
export {
  EMPTY_SEARCH_CRITERIA,
  buildSearchIndex,
  hasSearchCriteria,
  isLabelSuggested,
  searchClasses,
} from './search.js';
