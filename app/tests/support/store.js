import { signIn } from '../../src/store/account/thunks';
import { submitCheckIn } from '../../src/store/checkIns/thunks';
import { openStore } from '../../src/store/openStore';
import { createSession, saveSession } from '../../src/store/sessions/thunks';
import { selectIsSyncPending } from '../../src/store/sync/selectors';
import { selectQueuedWriteCount } from '../../src/store/syncQueue/selectors';
import { createMember, requestSignInCode } from './members';
import { registerProcess } from './process';
import { createServices } from './services';

export function waitForState(store, isExpectedState) {
  return new Promise((resolve) => {
    const checkState = () => {
      if (isExpectedState(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

export function waitForEmptyQueue(store) {
  return waitForState(store, (state) => selectQueuedWriteCount(state) === 0);
}

export function checkInThroughStore(store, overrides) {
  store.dispatch(submitCheckIn({ mood: 2, stress: 4, source: 'home', ...overrides }));
}

/** Stores a Session as the Player would, and returns it. */
export function playClassThroughStore(store, classId, watchedSec = 30) {
  const session = store.dispatch(createSession(classId));
  return store.dispatch(saveSession({ ...session, watchedSec })).session;
}

export function flushStorage(store) {
  return store.dispatch((dispatch, getState, { persistor }) => persistor.flush());
}

/** Resolves when the current sync has ended and its results are on disk. */
export async function waitForSync(store) {
  await waitForState(store, (state) => !selectIsSyncPending(state));
  await flushStorage(store);
}

/** Starts the real store and its effects, without any screen. */
export async function launchStore(services) {
  const { store, startEffects } = await openStore(services);
  registerProcess(startEffects());
  return store;
}

export async function signInThroughStore(store, email) {
  await store.dispatch(signIn({ email, code: await requestSignInCode(email) }));
  await waitForSync(store);
}

/** Takes createMember's options and `services` overrides. Resolves to { store, member, services }. */
export async function launchSignedInStore({ services: overrides, ...memberOptions } = {}) {
  const member = await createMember(memberOptions);
  const services = createServices(overrides);
  const store = await launchStore(services);
  await signInThroughStore(store, member.email);
  return { store, member, services };
}
