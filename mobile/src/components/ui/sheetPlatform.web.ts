/** What a sheet needs from a browser: the keyboard's focus, and Escape. */

import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

// The sheet's own input throws on blur in a browser.
export { TextInput as SheetTextInput } from 'react-native';

export function useDialogKeys(dialog: RefObject<View | null>, onClose: () => void): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    (dialog.current as HTMLElement | null)?.focus({ preventScroll: true });
    return () => opener?.focus({ preventScroll: true });
  }, [dialog, opener]);

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onClose();
    };
    // Captured, because text inputs keep their key presses from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onClose]);
}
