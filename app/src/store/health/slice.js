import { createSlice } from '@reduxjs/toolkit';

export const healthSlice = createSlice({ name: 'health', initialState: {}, reducers: {} });
