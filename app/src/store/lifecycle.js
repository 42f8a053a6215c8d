import { createAction } from '@reduxjs/toolkit';

/** The app has rendered its first screen, or has returned from the background. */
export const appForegrounded = createAction('lifecycle/appForegrounded');

/** A signed-in member's server data is due for a refresh: launch, foreground, reconnect, sign-in. */
export const syncStarted = createAction('lifecycle/syncStarted');

/** Resets every slice that holds the member's data. See rootReducer.js. */
export const memberDataCleared = createAction('lifecycle/memberDataCleared');

/** The payload is { email, authSubject }. */
export const signedIn = createAction('lifecycle/signedIn');
