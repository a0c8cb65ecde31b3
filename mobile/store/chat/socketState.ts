import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const socketState = createSlice({
  name: 'socket',
  initialState: { isConnected: false },
  reducers: { socketChanged: (_, { payload: isConnected }: PayloadAction<boolean>) => ({ isConnected }) },
});

export const { socketChanged } = socketState.actions;
