import { combineReducers, configureStore } from '@reduxjs/toolkit';
import form from './formSlice.js';
import online from './onlineSlice.js';
import session, { sessionChanged } from './sessionSlice.js';
import sync from './syncSlice.js';

const slices = combineReducers({ session, online, sync, form });

// Nothing of one user's work stays in memory after a sign-out, or for the next user.
function reducer(state, action) {
  const startsAfresh =
    sessionChanged.match(action) &&
    action.payload.workspace !== state.session.workspace;
  return slices(startsAfresh ? { online: state.online } : state, action);
}

export const createAppStore = services =>
  configureStore({
    reducer,
    devTools: false,
    middleware: defaults => defaults({ thunk: { extraArgument: services } }),
  });
