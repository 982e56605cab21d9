import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'online',
  initialState: false,
  reducers: { onlineChanged: (state, { payload }) => payload },
});

export const { onlineChanged } = slice.actions;
export default slice.reducer;

export const selectOnline = state => state.online;
