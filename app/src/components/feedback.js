import { createContext, useContext } from 'react';

export const Feedback = createContext(null);

/** `toast(text, tone = 'success')` */
export const useToast = () => useContext(Feedback).toast;

/** `await confirm({title, text, action, cancel, danger, icon})` is true if the user chose `action`. */
export const useConfirm = () => useContext(Feedback).confirm;

/** The key of the text for an error that has none of its own. */
export const failureKey = error =>
  error?.code === 'storage_full' ? 'common.storageFull' : 'common.failed';
