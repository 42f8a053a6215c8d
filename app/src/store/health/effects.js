import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, signedIn } from '../lifecycle';
import { reportDeviceFields } from '../profile/thunks';
import { selectHasAnsweredHealthPrompt, selectHealthAccess } from './selectors';
import { refreshHealth } from './thunks';

const isAppOpened = isAnyOf(appForegrounded, signedIn);

export function startHealthEffects({ startListening }) {
  startListening({
    matcher: isAppOpened,
    effect: (action, { dispatch }) => dispatch(refreshHealth()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      selectHasAnsweredHealthPrompt(state) &&
      (isAppOpened(action) || selectHealthAccess(state) !== selectHealthAccess(previousState)),
    effect: (action, { dispatch, getState }) =>
      dispatch(
        reportDeviceFields({ healthConnected: selectHealthAccess(getState()) === 'granted' }),
      ),
  });
}
