import { easeInOut, interpolateNumber } from '../drawing/interpolation.js';

export const SAMPLE_RATE = 24000;

/** Each coach has a key. Phone speakers reproduce little below these frequencies. */
const ROOT_FREQUENCIES_HZ = {
  maya: 293.66,
  theo: 246.94,
  hana: 329.63,
  imani: 349.23,
  owen: 261.63,
  ruth: 277.18,
};
const BREATH_RANGE_SEMITONES = 7;
const STEP_SEMITONES = [7, 9, 12, 4];
const MELODY_SEMITONES = { greet: [0, 4, 7], close: [12, 7, 4, 0] };
const NOTE_INTERVAL_SEC = 0.42;
const CHIME_SEC = 3.6;
const NIGHT_GAIN = 0.55;

// A tone is { startSec, durationSec, getSemitones(progress), getGain(elapsedSec) }.

function createChime(startSec, semitones, gain) {
  return {
    startSec,
    durationSec: CHIME_SEC,
    getSemitones: () => semitones,
    getGain: (elapsedSec) =>
      gain * easeInOut(elapsedSec / 0.03) * (1 - elapsedSec / CHIME_SEC) ** 4,
  };
}

/** The pitch follows the breath, so the member can follow it with closed eyes. */
function createBreathTone({ startSec, durationSec, startBreath, endBreath }) {
  return {
    startSec,
    durationSec,
    getSemitones: (progress) =>
      BREATH_RANGE_SEMITONES * interpolateNumber(startBreath, endBreath, progress),
    getGain: (elapsedSec) =>
      0.11 * easeInOut(elapsedSec / 0.4) * easeInOut((1 - elapsedSec / durationSec) / 0.3),
  };
}

function listStepTones(step) {
  const { action, breathPhase, startSec, index } = step;
  if (breathPhase === 'hold') {
    return [createChime(startSec, 12 + BREATH_RANGE_SEMITONES * step.startBreath, 0.05)];
  }
  if (breathPhase) {
    return [createBreathTone(step)];
  }
  const melody = MELODY_SEMITONES[action] ?? [STEP_SEMITONES[index % STEP_SEMITONES.length]];
  return melody.map((semitones, noteIndex) =>
    createChime(startSec + noteIndex * NOTE_INTERVAL_SEC, semitones, 0.14),
  );
}

function mixTone(samples, tone, rootFrequencyHz) {
  const startIndex = Math.round(tone.startSec * SAMPLE_RATE);
  const sampleCount = Math.min(tone.durationSec * SAMPLE_RATE, samples.length - startIndex);
  let phase = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const elapsedSec = index / SAMPLE_RATE;
    const frequencyHz =
      rootFrequencyHz * 2 ** (tone.getSemitones(elapsedSec / tone.durationSec) / 12);
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE;
    const waveform = Math.sin(phase) + 0.25 * Math.sin(2 * phase) + 0.06 * Math.sin(3 * phase);
    samples[startIndex + index] += waveform * tone.getGain(elapsedSec);
  }
}

/** Returns mono samples from -1 to 1 at SAMPLE_RATE. */
export function synthesizeSoundtrack({ exercise, timeline }) {
  const samples = new Float32Array(timeline.durationSec * SAMPLE_RATE);
  for (const tone of timeline.steps.flatMap(listStepTones)) {
    mixTone(samples, tone, ROOT_FREQUENCIES_HZ[exercise.coachId]);
  }
  return exercise.scene === 'night' ? samples.map((sample) => sample * NIGHT_GAIN) : samples;
}
