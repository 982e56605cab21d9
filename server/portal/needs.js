/** Route options that name an action of the access table. */
export const needs = access => ({ config: { access } });
