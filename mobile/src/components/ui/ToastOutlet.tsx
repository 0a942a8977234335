/** Where toasts appear. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { SPACING, useTheme } from '../../theme';
import { Notice, type NoticeProps } from './Notice';

/** Clears a footer or the tab bar. */
const ABOVE_FOOTER = 92;

const CONFIG: ToastConfig = {
  notice: ({ isVisible, props }: ToastConfigParams<NoticeProps>) =>
    isVisible && (
      <View style={styles.toast}>
        <Notice {...props} />
      </View>
    ),
};

export function ToastOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  const { reducedMotion } = useTheme();
  return (
    <Toast
      config={CONFIG}
      topOffset={insets.top + SPACING.row}
      bottomOffset={insets.bottom + ABOVE_FOOTER}
      visibilityTime={5000}
      animationConfig={{ type: 'timing', duration: reducedMotion ? 0 : 180 }}
    />
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', paddingHorizontal: SPACING.margin },
});
