import { CAUSE_LABELS, CONCERN_LABELS, TECHNIQUE_LABELS } from '@leeway/domain';

import { InputError } from '../problems.js';
import { parseBoolean, parseChoice, parseLine, parseList, parseParagraph } from './cellParsers.js';

const ID_COLUMN = { name: 'id', parse: (text, { parseId, rowNumber }) => parseId(text, rowNumber) };
const TITLE_COLUMN = { name: 'title', parse: parseLine };
const COACH_COLUMN = { name: 'coach', parse: (text, { coaches }) => coaches.resolveId(text) };
const WITHDRAWN_COLUMN = {
  name: 'withdrawn',
  parse: parseBoolean,
  emptyValue: false,
  isOptional: true,
};

function parsePublishedId(text, { parseId, rowNumber, keptRecord }) {
  const id = parseId(text, rowNumber);
  if (!keptRecord) {
    throw new InputError(`"${id}" is not published. Correct it, or fill in the rest of the row.`);
  }
  return id;
}

/** These two alone withdraw or restore a published class or series. */
export const WITHDRAWAL_COLUMNS = [{ name: 'id', parse: parsePublishedId }, WITHDRAWN_COLUMN];

function createChoiceListParser(labelsById) {
  return (text) => parseList(text, (item) => parseChoice(item, labelsById));
}

/**
 * The columns of each spreadsheet. parse(text, context) returns a cell's value, and can read the
 * row's earlier values from context.values. Only a column with an emptyValue may have empty cells,
 * and only one that isOptional may be left out of the header.
 */
export const COLUMNS_BY_KIND = {
  coaches: [
    ID_COLUMN,
    { name: 'name', parse: parseLine },
    { name: 'specialty', parse: parseLine },
    { name: 'bio', parse: parseParagraph },
    { name: 'photo', parse: (text, { media }) => media.planImage(text) },
  ],
  classes: [
    ID_COLUMN,
    TITLE_COLUMN,
    COACH_COLUMN,
    { name: 'technique', parse: (text) => parseChoice(text, TECHNIQUE_LABELS) },
    { name: 'concerns', parse: createChoiceListParser(CONCERN_LABELS) },
    { name: 'causes', parse: createChoiceListParser(CAUSE_LABELS), emptyValue: [] },
    { name: 'video', parse: (text, { media }) => media.planVideo(text) },
    { name: 'free', parse: parseBoolean, emptyValue: false },
    {
      name: 'thumbnail',
      parse: (text, { media }) => media.planImage(text),
      emptyValue: null,
      isOptional: true,
    },
    {
      name: 'captions',
      parse: (text, { media, values }) => media.planCaptions(text, values.video?.durationSec),
      emptyValue: null,
      isOptional: true,
    },
    WITHDRAWN_COLUMN,
  ],
  series: [
    ID_COLUMN,
    TITLE_COLUMN,
    COACH_COLUMN,
    { name: 'description', parse: parseParagraph },
    {
      name: 'classes',
      parse: (text, { classes }) => parseList(text, classes.resolveId, classes.hasMatch),
    },
    WITHDRAWN_COLUMN,
  ],
};
