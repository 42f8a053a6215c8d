import { normalizeSearchText } from './normalizeSearchText.js';
import { orderForBrowsing, separateSimilarClasses } from './orderForBrowsing.js';

const MIN_SUGGESTION_QUERY_LENGTH = 3;
// Filtering makes similar classes adjacent again. This bounds the work per keystroke.
const SEPARATED_RESULT_COUNT = 100;

export const EMPTY_SEARCH_CRITERIA = {
  query: '',
  concern: null,
  cause: null,
  technique: null,
  coachId: null,
  isFreeOnly: false,
  isFavouritesOnly: false,
};

export function hasSearchCriteria(criteria) {
  return Object.values(criteria).some(Boolean);
}

/** Returns true when query is long enough and matches label from the start of one of its words. */
export function isLabelSuggested(label, query) {
  const normalizedQuery = normalizeSearchText(query);
  return (
    normalizedQuery.length >= MIN_SUGGESTION_QUERY_LENGTH &&
    ` ${normalizeSearchText(label)}`.includes(` ${normalizedQuery}`)
  );
}

/** Does the work that depends only on the catalog, so that a keystroke is a single scan. */
export function buildSearchIndex(classes) {
  const publishedClasses = classes.filter((videoClass) => !videoClass.isWithdrawn);
  return orderForBrowsing(publishedClasses).map((videoClass) => ({
    videoClass,
    normalizedTitle: normalizeSearchText(videoClass.title),
  }));
}

/** Returns the classes that pass every filter and whose title contains every word of the query. */
export function searchClasses(searchIndex, criteria, favouriteClassIds = []) {
  const { query = '', concern, cause, technique, coachId, isFreeOnly, isFavouritesOnly } = criteria;
  const queryWords = normalizeSearchText(query).split(' ');
  const favouriteIdSet = new Set(favouriteClassIds);

  const results = searchIndex
    .filter(
      ({ videoClass, normalizedTitle }) =>
        (!isFavouritesOnly || favouriteIdSet.has(videoClass.id)) &&
        (!isFreeOnly || videoClass.isFree) &&
        (!coachId || videoClass.coachId === coachId) &&
        (!technique || videoClass.technique === technique) &&
        (!concern || videoClass.concerns.includes(concern)) &&
        (!cause || videoClass.causes.includes(cause)) &&
        queryWords.every((word) => normalizedTitle.includes(word)),
    )
    .map(({ videoClass }) => videoClass);

  // Removing a favourite must not reorder the remaining ones.
  return isFavouritesOnly ? results : separateSimilarClasses(results, SEPARATED_RESULT_COUNT);
}
