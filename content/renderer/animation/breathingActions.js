import { getSineWave } from '../drawing/interpolation.js';
import { getTracingArms } from './fingerTracing.js';
import { HAND_ON_BELLY, HAND_ON_HEART } from './gestures.js';

function getInhalePose({ breath }) {
  return {
    breath,
    eyeOpenness: 0,
    chinLift: breath * 0.8 - 0.2,
    browLift: breath * 0.5,
    smile: 0.45,
  };
}

function getExhalePose(state) {
  return { ...getInhalePose(state), lipPurse: 0.45, smile: 0.7 };
}

function getBellyPose({ breath }) {
  return {
    breath: breath * 0.3,
    bellyExpansion: breath,
    bellyGlow: 0.3 + breath * 0.7,
    rightArm: {
      ...HAND_ON_BELLY,
      wrist: { x: 42 + breath * 6, y: 230 - breath * 8 },
      handScale: 1.1 + breath * 0.12,
    },
  };
}

function getHeartPose({ breath }) {
  return { rightArm: HAND_ON_HEART, chestGlow: 0.4 + breath * 0.6 };
}

function getTracingPose(state) {
  return {
    ...getTracingArms(state),
    breath: state.breath * 0.6,
    headTurn: -0.4,
    headTilt: -4,
    gazeX: -0.8,
    gazeY: 1,
    eyeOpenness: 0.75,
  };
}

export const BREATHING_ACTIONS = {
  inhale: getInhalePose,
  topUpInhale: getInhalePose,
  hold: getInhalePose,
  exhale: getExhalePose,
  pursedExhale: (state) => ({ ...getInhalePose(state), lipPurse: 1 }),
  hum: (state) => ({
    ...getInhalePose(state),
    soundWaves: 0.75 + 0.25 * getSineWave(state.timeSec, 1),
  }),
  bellyInhale: (state) => ({ ...getInhalePose(state), ...getBellyPose(state) }),
  bellyExhale: (state) => ({ ...getExhalePose(state), ...getBellyPose(state) }),
  heartInhale: (state) => ({ ...getInhalePose(state), ...getHeartPose(state) }),
  heartExhale: (state) => ({ ...getExhalePose(state), ...getHeartPose(state) }),
  traceUp: getTracingPose,
  traceDown: (state) => ({ ...getTracingPose(state), lipPurse: 0.55 }),
};
