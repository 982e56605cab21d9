export { useAction } from './useAction.js';
export { useLeaveGuard } from './useLeaveGuard.js';
export { useLiveQuery } from './useLiveQuery.js';
export { usePhone, useServices } from './usePhone.js';
