export const selectSessions = (state) => state.sessions.items;

export const selectSessionById = (state, sessionId) =>
  selectSessions(state).find(({ id }) => id === sessionId);
