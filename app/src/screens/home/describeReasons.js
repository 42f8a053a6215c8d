import { CONCERN_LABELS } from '@leeway/domain';

const CAUSE_PHRASES = {
  work: 'at work',
  money: 'around money',
  social: 'in your social life',
  health: 'around your health',
  relationships: 'in a relationship',
};

// For the pairs of concern and cause that the general phrase would misdescribe.
const PAIR_DESCRIPTIONS = {
  'poorSleep:work': 'For poor sleep caused by work',
  'poorSleep:money': 'For poor sleep over money worries',
  'poorSleep:social': 'For poor sleep over social worries',
  'poorSleep:health': 'For poor sleep over health worries',
  'poorSleep:relationships': 'For poor sleep over a relationship',
  'relationships:money': 'For relationships strained by money',
  'relationships:health': 'For relationships strained by illness',
  'relationships:relationships': 'For your closest relationships',
};

const BONUS_DESCRIPTIONS = {
  highStress: 'To ease high stress',
  evening: 'To wind down tonight',
  coach: 'From your coach',
};

function describeConcern(concern, cause) {
  const words = ['For', CONCERN_LABELS[concern].toLowerCase(), CAUSE_PHRASES[cause]];
  return PAIR_DESCRIPTIONS[`${concern}:${cause}`] ?? words.filter(Boolean).join(' ');
}

/** Returns the line that says why a class is recommended, such as 'For stress at work'. */
export function describeReasons(reasons) {
  const findReason = (type) => reasons.find((reason) => reason.type === type);
  if (findReason('concern')) {
    return describeConcern(findReason('concern').value, findReason('cause')?.value);
  }
  const bonusType = Object.keys(BONUS_DESCRIPTIONS).find(findReason);
  return BONUS_DESCRIPTIONS[bonusType] ?? 'Something new to try';
}
