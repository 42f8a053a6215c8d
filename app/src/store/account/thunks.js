import { requestAccountDeletion } from '../../services/accountApi';
import { postSignInCodeRequest, postSignOut, postVerification } from '../../services/authApi';
import { attemptRequest } from '../../services/errors';
import { fetchProfile } from '../../services/profileApi';
import { memberDataCleared, signedIn } from '../lifecycle';
import { selectAuthSubject } from './selectors';
import { deletionRequested } from './slice';

export function clearMemberData() {
  return async (dispatch, getState, { authTokenCache, persistor }) => {
    dispatch(memberDataCleared());
    await Promise.all([authTokenCache.clearToken(), persistor.flush()]);
  };
}

export function requestSignInCode(email) {
  return (dispatch, getState, { httpClient }) => postSignInCodeRequest(httpClient, email);
}

/** Rejects with an ApiError or a NetworkError, and then changes nothing. */
export function signIn({ email, code }) {
  return async (dispatch, getState, { authTokenCache, httpClient }) => {
    const { token, authSubject } = await postVerification(httpClient, { email, code });
    if (authSubject !== selectAuthSubject(getState())) {
      await dispatch(clearMemberData());
    }
    await authTokenCache.setToken(token);
    dispatch(signedIn({ email: email.trim().toLowerCase(), authSubject }));
  };
}

/** Discards unsent writes, so call flushSyncQueue first. Works offline. */
export function signOut() {
  return async (dispatch, getState, { httpClient }) => {
    await attemptRequest(postSignOut(httpClient));
    await dispatch(clearMemberData());
  };
}

/** Rejects with an ApiError or a NetworkError, and then changes nothing. */
export function deleteAccount() {
  return async (dispatch, getState, { httpClient, persistor }) => {
    // Proves that the authToken is valid, so that a later 401 means that the account is deleted.
    await fetchProfile(httpClient);
    dispatch(deletionRequested());
    await persistor.flush();

    await requestAccountDeletion(httpClient);
    await dispatch(clearMemberData());
  };
}
