import { HANA_SERIES } from './hana.js';
import { IMANI_SERIES } from './imani.js';
import { MAYA_SERIES } from './maya.js';
import { OWEN_SERIES } from './owen.js';
import { RUTH_SERIES } from './ruth.js';
import { THEO_SERIES } from './theo.js';

/** classIds holds one class a day, in order. A class id is a situation id and a coach id. */
export const SERIES = [
  ...MAYA_SERIES,
  ...THEO_SERIES,
  ...HANA_SERIES,
  ...IMANI_SERIES,
  ...OWEN_SERIES,
  ...RUTH_SERIES,
];
