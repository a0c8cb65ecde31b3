import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The photo that is on its way, and the share of it that has left. It is not saved. */
type Upload = { url: string; share: number } | null;

export const uploadProgress = createSlice({
  name: 'uploadProgress',
  initialState: null as Upload,
  reducers: { uploadMoved: (_, { payload }: PayloadAction<Upload>) => payload },
});

export const { uploadMoved } = uploadProgress.actions;
