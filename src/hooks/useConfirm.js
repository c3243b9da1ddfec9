import {createContext, useContext} from 'react';

export const ConfirmContext = createContext(null);

/**
 * Returns a function that shows a dialog and resolves with whether the user confirmed. It takes
 * `{title, message, confirmLabel, cancelLabel?, icon?, artwork?, isDestructive = true}`.
 * From a sheet, await its `dismiss()` first: iOS presents one modal at a time.
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
