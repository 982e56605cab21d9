import { createSlice } from '@reduxjs/toolkit';
import { checkSession } from './sessionSlice.js';

const IDLE = { running: null, progress: null, outcome: null };

// `running` is 'down' or 'up'. `outcome` is the log entry of the last sync.
const slice = createSlice({
  name: 'sync',
  initialState: IDLE,
  reducers: {
    started: (state, { payload }) => ({ ...IDLE, running: payload }),
    progressed: (state, { payload }) => ({ ...state, progress: payload }),
    ended: (state, { payload }) => ({ ...IDLE, outcome: payload }),
  },
});

const { started, progressed, ended } = slice.actions;
export default slice.reducer;

export const selectSync = state => state.sync;

/** Runs a sync, 'down' or 'up', unless one is under way. It outlives the screen and never rejects. */
export const runSync =
  direction =>
  async (dispatch, getState, { phone }) => {
    if (getState().sync.running) return;
    const { workspace } = getState().session;
    // After a sign-out, the state is somebody else's.
    const tell = action =>
      getState().session.workspace === workspace && dispatch(action);

    dispatch(started(direction));
    const run = direction === 'up' ? phone.sync.upload : phone.sync.download;
    const outcome = await run({
      onProgress: progress => tell(progressed(progress)),
    }).catch(error => ({
      direction,
      result: 'failed',
      message: { error: error.code ?? 'unknown' },
    }));
    tell(ended(outcome));
    if (direction === 'up') tell(checkSession());
  };
