import webvtt from 'node-webvtt';

function getCaption(step, situation) {
  if (step.action === 'greet') return situation.opening;
  if (step.action === 'close') return situation.closing;
  if (situation.concern === 'panic') return step.panicCaption ?? step.caption;
  return step.caption;
}

/** Returns a class's WebVTT text, with one cue for each step of its exercise. */
export function buildCaptionTrack({ situation, exercise }) {
  const cues = [];
  let start = 0;
  for (const step of exercise.steps) {
    const end = start + step.durationSec;
    cues.push({ identifier: '', start, end, text: getCaption(step, situation), styles: '' });
    start = end;
  }
  return webvtt.compile({ valid: true, cues });
}
