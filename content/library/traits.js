/** The facts about a situation that decide which exercises suit it. */
export const TRAIT_DESCRIPTIONS = {
  assumption: 'The member is guessing what another person thinks of them.',
  bodyWorry: 'Attention to the body or the breath could feed the worry.',
  fright: 'The member has just woken frightened.',
  grievance: 'There is something to raise with one particular person.',
  overload: 'The member has too much on already, so an exercise must not add a task.',
  public: 'Other people can see and hear the member.',
  reconnection: 'Warm thoughts about other people are welcome.',
  reply: 'The member is about to answer someone.',
  selfCriticism: 'The member is judging themselves harshly.',
  sorrow: 'The member is hurt or grieving, so a brisk exercise would be out of place.',
  task: 'There is something to start straight after the class.',
  uncertainty: 'An everyday outcome is still open, and its worst case is safe to name.',
  unwell: 'Illness, pain or exhaustion rules out effort and breath holds.',
  urge: 'The member wants to act on an impulse.',
  wakefulness: 'The member has been lying awake.',
  worry: 'One thought keeps returning.',
};
