import { useDeferredValue } from 'react';

/** Draws its children just after the form's top is shown, or `atOnce` for a form that opens at a problem. */
export function BelowTheFold({ atOnce, children }) {
  return useDeferredValue(true, atOnce) && children;
}
