/** Each map pairs the stored id with the label that the app shows, in display order. */
export const CONCERN_LABELS = {
  stress: 'Stress',
  anxiety: 'Anxiety',
  lowMood: 'Low mood',
  poorSleep: 'Poor sleep',
  panic: 'Panic',
  anger: 'Anger',
  lackOfFocus: 'Lack of focus',
  lowEnergy: 'Low energy',
  relationships: 'Relationships',
  loneliness: 'Loneliness',
  overthinking: 'Overthinking',
  burnout: 'Burnout',
};

export const CAUSE_LABELS = {
  work: 'Work',
  money: 'Money',
  social: 'Social',
  health: 'Health',
  relationships: 'Relationships',
  other: 'Other',
};

export const TECHNIQUE_LABELS = {
  breathwork: 'Breathwork',
  meditation: 'Meditation',
  cbt: 'CBT',
  movement: 'Movement',
  sleep: 'Sleep',
};

export const CONCERNS = Object.keys(CONCERN_LABELS);
export const CAUSES = Object.keys(CAUSE_LABELS);
export const TECHNIQUES = Object.keys(TECHNIQUE_LABELS);
