/** What a sheet needs from a phone: its own text input, and Android's back button. */

import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

export { BottomSheetTextInput as SheetTextInput } from '@gorhom/bottom-sheet';

export function useDialogKeys(_dialog: RefObject<View | null>, onClose: () => void): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);
}
