import { authTokenRejected } from './slice';
import { clearMemberData } from './thunks';

/** Finishes an account deletion whose response never arrived. */
export function startAccountEffects({ startListening }) {
  startListening({
    predicate: (action, state) =>
      authTokenRejected.match(action) && state.account.hasUnconfirmedDeletion,
    effect: (action, { dispatch }) => dispatch(clearMemberData()),
  });
}
