const COMBINING_MARKS = /[\u0300-\u036f]/g;
// iOS types U+2019 for an apostrophe, and many members type none.
const APOSTROPHES = /['\u2018\u2019]/g;
const WORD_SEPARATORS = /[\s.,:;!?"\u201c\u201d\u2013\u2014-]+/g;

/** Returns text in lower case, without accents or apostrophes, and with one space between words. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
