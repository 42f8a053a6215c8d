import { InputError } from '../problems.js';
import { normalizeLabel } from './cellParsers.js';

/** Stands for a reference that cannot be checked. It is a valid id, so other checks still run. */
export const UNCHECKED_REFERENCE_ID = 'unchecked-reference';

/**
 * Returns a lookup of coaches or classes by id, name or title. labelsById is a Map.
 * isComplete is false when their spreadsheet has unreadable rows. An unknown reference may be to
 * one of those rows, so it then resolves to UNCHECKED_REFERENCE_ID.
 */
export function createReferenceIndex({ kind, labelsById, isComplete }) {
  const idsByKey = new Map();
  for (const [id, label] of labelsById) {
    for (const key of [`id:${id.toLowerCase()}`, `label:${normalizeLabel(label)}`]) {
      idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
    }
  }

  function findIds(text) {
    if (labelsById.has(text)) return [text];
    return (
      idsByKey.get(`id:${text.toLowerCase()}`) ??
      idsByKey.get(`label:${normalizeLabel(text)}`) ??
      []
    );
  }

  function resolveId(text) {
    const ids = findIds(text);
    if (ids.length > 1) {
      throw new InputError(`"${text}" could be ${ids.join(' or ')}. Use the id.`);
    }
    if (ids.length === 0 && isComplete) {
      throw new InputError(`"${text}" is neither published nor in ${kind}.csv.`);
    }
    return ids[0] ?? UNCHECKED_REFERENCE_ID;
  }

  return { resolveId, hasMatch: (text) => findIds(text).length > 0 };
}
