import {
  drawBalloonFlight,
  drawCampsite,
  drawDesert,
  drawFarmland,
  drawFlowerMeadow,
  drawForest,
  drawHomestead,
  drawLoneTree,
  drawPeaks,
  drawRiverValley,
  drawRollingHills,
} from './landMotifs.js';
import {
  drawBalancedStones,
  drawBeach,
  drawHeadland,
  drawLotusPond,
  drawMountainLake,
  drawSailing,
  drawWaves,
} from './waterMotifs.js';

// Each list's length is coprime with its palette count, so cycling through both lists together
// visits every pair of motif and palette before it repeats one.

export const DAY_MOTIFS = [
  drawPeaks,
  drawSailing,
  drawFlowerMeadow,
  drawForest,
  drawBalancedStones,
  drawBalloonFlight,
  drawBeach,
  drawHomestead,
  drawWaves,
  drawLoneTree,
  drawMountainLake,
  drawDesert,
  drawLotusPond,
  drawFarmland,
  drawRiverValley,
  drawHeadland,
  drawRollingHills,
  drawCampsite,
];

export const NIGHT_MOTIFS = [
  drawMountainLake,
  drawHomestead,
  drawSailing,
  drawForest,
  drawHeadland,
  drawPeaks,
  drawBeach,
  drawCampsite,
  drawLotusPond,
  drawDesert,
  drawRiverValley,
  drawLoneTree,
];
