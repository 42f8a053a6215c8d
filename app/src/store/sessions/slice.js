import { createHistorySlice } from '../history/createHistorySlice';

export const sessionsSlice = createHistorySlice({ name: 'sessions', timeField: 'startedAt' });
