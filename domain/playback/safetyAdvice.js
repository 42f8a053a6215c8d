const GENERAL_ADVICE =
  'Never practise while driving or in water. Stop if you feel dizzy, in pain or more distressed.';

export const URGENT_CARE_ADVICE =
  'New chest pain, fainting or severe breathlessness needs urgent medical care.';

const ADVICE_BY_CONCERN = {
  panic: URGENT_CARE_ADVICE,
  relationships: 'This class is for safe relationships. If someone frightens you, seek help first.',
};

/** Returns the cautions for a class, the general one first. */
export function getSafetyAdvice({ concerns }) {
  return [GENERAL_ADVICE, ...concerns.flatMap((concern) => ADVICE_BY_CONCERN[concern] ?? [])];
}
