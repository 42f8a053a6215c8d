import { catalogIdSchema } from '../../fieldSchemas.js';
import { InputError } from '../problems.js';

/**
 * Returns parseId(text, rowNumber) for one spreadsheet. It refuses an id that an earlier row has.
 * Ids are compared without case, because a spreadsheet's autocorrect capitalises them.
 */
export function createIdParser(storedRecords) {
  const storedIdsByKey = new Map(storedRecords.map(({ id }) => [id.toLowerCase(), id]));
  const rowNumbersByKey = new Map();

  return function parseId(text, rowNumber) {
    const { error } = catalogIdSchema.safeParse(text);
    if (error) throw new InputError(`"${text}" ${error.issues[0].message}.`);

    const key = text.toLowerCase();
    if (rowNumbersByKey.has(key)) {
      throw new InputError(`"${text}" is also the id of row ${rowNumbersByKey.get(key)}.`);
    }
    rowNumbersByKey.set(key, rowNumber);

    const storedId = storedIdsByKey.get(key);
    if (storedId && storedId !== text) {
      throw new InputError(`"${text}" is published as "${storedId}". Use that spelling.`);
    }
    return text;
  };
}
