import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

// A mirror of the session's public state, which holds neither the token nor the site key.
const slice = createSlice({
  name: 'session',
  initialState: { stage: 'starting', user: null, site: null, workspace: null },
  reducers: {
    sessionChanged: (state, { payload }) =>
      isEqual(original(state), payload) ? state : payload,
  },
});

export const { sessionChanged } = slice.actions;
export default slice.reducer;

export const selectSession = state => state.session;
export const selectUser = state => state.session.user;
export const selectSite = state => state.session.site;

/** Tells the server the unsent count, and takes over a new role. It never rejects. */
export const checkSession =
  () =>
  (dispatch, getState, { session }) =>
    session.check();
