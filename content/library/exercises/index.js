import { FIVE_SENSES } from './hana/fiveSenses.js';
import { GREEN_VIEW } from './hana/greenView.js';
import { MAKING_ROOM } from './hana/makingRoom.js';
import { NEAR_AND_FAR } from './hana/nearAndFar.js';
import { ONE_SLOW_SIP } from './hana/oneSlowSip.js';
import { QUIET_LAKE } from './hana/quietLake.js';
import { SLOW_BODY_SCAN } from './hana/slowBodyScan.js';
import { SURF_THE_URGE } from './hana/surfTheUrge.js';
import { THREE_COLOURS } from './hana/threeColours.js';
import { THREE_KIND_WISHES } from './hana/threeKindWishes.js';
import { BUTTERFLY_TAPS } from './imani/butterflyTaps.js';
import { CHEST_OPENER } from './imani/chestOpener.js';
import { DUVET_STRETCH } from './imani/duvetStretch.js';
import { NECK_RELEASE } from './imani/neckRelease.js';
import { OPEN_HANDS } from './imani/openHands.js';
import { PROPER_HUG } from './imani/properHug.js';
import { SEATED_MARCH } from './imani/seatedMarch.js';
import { SHOULDER_ROLLS } from './imani/shoulderRolls.js';
import { SLOW_SWAY } from './imani/slowSway.js';
import { SOFTEN_YOUR_FACE } from './imani/softenYourFace.js';
import { BOX_BREATHING } from './maya/boxBreathing.js';
import { COUNTED_BREATHS } from './maya/countedBreaths.js';
import { DOUBLE_SIGH } from './maya/doubleSigh.js';
import { FINGER_TRACING } from './maya/fingerTracing.js';
import { FOUR_SEVEN_EIGHT_BREATHING } from './maya/fourSevenEightBreathing.js';
import { HAND_ON_HEART } from './maya/handOnHeart.js';
import { HUMMING_BREATH } from './maya/hummingBreath.js';
import { LONG_BREATH_OUT } from './maya/longBreathOut.js';
import { REACH_AND_BREATHE } from './maya/reachAndBreathe.js';
import { STILL_WATER } from './maya/stillWater.js';
import { ANOTHER_EXPLANATION } from './owen/anotherExplanation.js';
import { CHECK_THE_EVIDENCE } from './owen/checkTheEvidence.js';
import { IF_THEN_PLAN } from './owen/ifThenPlan.js';
import { JUST_THE_FACTS } from './owen/justTheFacts.js';
import { MIND_SHUFFLE } from './owen/mindShuffle.js';
import { PARK_THE_WORRY } from './owen/parkTheWorry.js';
import { RIDING_IT_OUT } from './owen/ridingItOut.js';
import { SMALLEST_STEP } from './owen/smallestStep.js';
import { WORST_BEST_LIKELY } from './owen/worstBestLikely.js';
import { YOUR_OWN_ADVICE } from './owen/yourOwnAdvice.js';
import { KINDER_WORD } from './ruth/kinderWord.js';
import { KIND_HAND } from './ruth/kindHand.js';
import { NAME_THE_THOUGHT } from './ruth/nameTheThought.js';
import { NO_NEED_TO_SLEEP } from './ruth/noNeedToSleep.js';
import { PERMISSION_TO_REST } from './ruth/permissionToRest.js';
import { SOFT_BELLY_BREATHS } from './ruth/softBellyBreaths.js';
import { SOMETHING_TO_TOUCH } from './ruth/somethingToTouch.js';
import { THREE_GOOD_THINGS } from './ruth/threeGoodThings.js';
import { WARM_AND_HEAVY } from './ruth/warmAndHeavy.js';
import { WHAT_MATTERS_MOST } from './ruth/whatMattersMost.js';
import { CLOCKING_OFF } from './theo/clockingOff.js';
import { COOLING_BREATH } from './theo/coolingBreath.js';
import { DROP_THE_LOAD } from './theo/dropTheLoad.js';
import { FEET_ON_THE_FLOOR } from './theo/feetOnTheFloor.js';
import { ONE_SHORT_HELLO } from './theo/oneShortHello.js';
import { PAUSE_THEN_REPLY } from './theo/pauseThenReply.js';
import { PRESS_AND_RESET } from './theo/pressAndReset.js';
import { SAY_IT_STRAIGHT } from './theo/sayItStraight.js';
import { TENSE_AND_LET_GO } from './theo/tenseAndLetGo.js';
import { WHO_SHOWED_UP } from './theo/whoShowedUp.js';

/**
 * One exercise is one video, which lasts the sum of its steps. A step's action, cue, hint and card
 * are drawn, so changing them or durationSec needs a new render. Its caption is only published.
 * The greet and close steps have no caption, because each situation supplies its own.
 * A panic class shows a step's panicCaption, which names the symptoms that need urgent care.
 * An exercise suits a situation that has all its requiredTraits and none of its excludedTraits.
 */
export const EXERCISES = [
  COUNTED_BREATHS,
  FINGER_TRACING,
  DOUBLE_SIGH,
  BOX_BREATHING,
  LONG_BREATH_OUT,
  HUMMING_BREATH,
  HAND_ON_HEART,
  REACH_AND_BREATHE,
  STILL_WATER,
  FOUR_SEVEN_EIGHT_BREATHING,
  FEET_ON_THE_FLOOR,
  COOLING_BREATH,
  PAUSE_THEN_REPLY,
  SAY_IT_STRAIGHT,
  DROP_THE_LOAD,
  ONE_SHORT_HELLO,
  WHO_SHOWED_UP,
  PRESS_AND_RESET,
  TENSE_AND_LET_GO,
  CLOCKING_OFF,
  FIVE_SENSES,
  THREE_COLOURS,
  NEAR_AND_FAR,
  ONE_SLOW_SIP,
  GREEN_VIEW,
  MAKING_ROOM,
  THREE_KIND_WISHES,
  SURF_THE_URGE,
  SLOW_BODY_SCAN,
  QUIET_LAKE,
  BUTTERFLY_TAPS,
  SLOW_SWAY,
  SHOULDER_ROLLS,
  NECK_RELEASE,
  CHEST_OPENER,
  SEATED_MARCH,
  OPEN_HANDS,
  PROPER_HUG,
  SOFTEN_YOUR_FACE,
  DUVET_STRETCH,
  RIDING_IT_OUT,
  JUST_THE_FACTS,
  CHECK_THE_EVIDENCE,
  WORST_BEST_LIKELY,
  SMALLEST_STEP,
  IF_THEN_PLAN,
  ANOTHER_EXPLANATION,
  YOUR_OWN_ADVICE,
  PARK_THE_WORRY,
  MIND_SHUFFLE,
  SOFT_BELLY_BREATHS,
  SOMETHING_TO_TOUCH,
  KIND_HAND,
  KINDER_WORD,
  WHAT_MATTERS_MOST,
  PERMISSION_TO_REST,
  NAME_THE_THOUGHT,
  WARM_AND_HEAVY,
  THREE_GOOD_THINGS,
  NO_NEED_TO_SLEEP,
];
