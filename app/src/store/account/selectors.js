export const selectIsSignedIn = (state) => state.account.status === 'signedIn';
export const selectIsSignInExpired = (state) => state.account.status === 'expired';
export const selectEmail = (state) => state.account.email;
export const selectAuthSubject = (state) => state.account.authSubject;
