import { selectIsSignedIn } from '../store/account/selectors';
import { selectHasCatalog } from '../store/catalog/selectors';
import { selectHasAnsweredHealthPrompt } from '../store/health/selectors';
import { selectIsOnboarded, selectProfile } from '../store/profile/selectors';

/** Selects the key of SCREENS_BY_STAGE whose screens are reachable. */
export function selectNavigationStage(state) {
  if (!selectIsSignedIn(state)) {
    return 'signedOut';
  }
  if (selectProfile(state) === null || !selectHasCatalog(state)) {
    return 'accountLoading';
  }
  if (!selectIsOnboarded(state)) {
    return 'onboarding';
  }
  return selectHasAnsweredHealthPrompt(state) ? 'member' : 'healthSetup';
}
