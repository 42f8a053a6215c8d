import { InputError } from '../problems.js';

const TRUE_VALUES = ['yes', 'y', 'true', '1'];
const FALSE_VALUES = ['no', 'n', 'false', '0'];

/** Keeps only letters and digits, unaccented and in lower case, so "Low mood" equals "lowMood". */
export function normalizeLabel(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function parseLine(text) {
  return text.replace(/\s+/g, ' ');
}

export function parseParagraph(text) {
  return text.replace(/\r\n?/g, '\n').replace(/[^\S\n]+/g, ' ');
}

export function parseBoolean(text) {
  if (TRUE_VALUES.includes(text.toLowerCase())) return true;
  if (FALSE_VALUES.includes(text.toLowerCase())) return false;
  throw new InputError(`"${text}" must be Yes or No.`);
}

/** Returns the id in labelsById whose id or label is text. */
export function parseChoice(text, labelsById) {
  const match = Object.entries(labelsById).find((idAndLabel) =>
    idAndLabel.map(normalizeLabel).includes(normalizeLabel(text)),
  );
  if (!match) {
    throw new InputError(`"${text}" must be one of ${Object.values(labelsById).join(', ')}.`);
  }
  return match[0];
}

/**
 * Returns parseItem(item) for each item of a list, or throws one error that names every bad item.
 * Commas separate items too, except in text that isSingleItem accepts, such as a class title.
 */
export function parseList(text, parseItem, isSingleItem = () => false) {
  const items = text
    .split(/[;\r\n]/)
    .flatMap((part) => (isSingleItem(part.trim()) ? part : part.split(',')))
    .map((item) => item.trim())
    .filter(Boolean);

  const values = [];
  const messages = [];
  for (const item of items) {
    try {
      values.push(parseItem(item));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      messages.push(error.message);
    }
  }
  if (messages.length > 0) throw new InputError(messages.join(' '));
  return values;
}
