import { Loading, Unreadable } from './EmptyState.jsx';
import { Screen } from './Screen.jsx';

/** A whole screen whose query has not answered yet, or has failed. */
export const PendingScreen = ({ error }) => (
  <Screen>{error ? <Unreadable /> : <Loading />}</Screen>
);
