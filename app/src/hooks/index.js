export { useAction } from './useAction.js';
export { useLiveQuery } from './useLiveQuery.js';
export { usePhone, useServices } from './usePhone.js';
