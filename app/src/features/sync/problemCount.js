/** How many records wait for the user, by the engine's status. */
export const problemCount = ({ conflicts, refusals, failed }) =>
  conflicts + refusals + failed;
