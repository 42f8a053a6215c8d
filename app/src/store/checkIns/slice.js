import { createHistorySlice } from '../history/createHistorySlice';

export const checkInsSlice = createHistorySlice({ name: 'checkIns', timeField: 'at' });
