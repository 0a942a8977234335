/** A screen's frame: clear of the system's bars, with a fixed footer and room for a sheet. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';
import { webOnly } from './webOnly';

export interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** While there is one, the rest is out of reach of keyboards and screen readers. */
  sheet?: ReactNode;
  /** Mounted, but behind another screen. */
  behind?: boolean;
}

export function Screen({ children, footer, sheet, behind }: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const covered = Boolean(sheet);
  const footerEdge = { borderColor: colors.line, paddingBottom: Math.max(insets.bottom, 14) };
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.page },
        behind && webOnly({ visibility: 'hidden' }),
      ]}
    >
      <View
        role="main"
        aria-hidden={covered}
        {...webOnly({ inert: covered })}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        {children}
        {footer && <View style={[styles.footer, footerEdge]}>{footer}</View>}
      </View>
      {sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { borderTopWidth: 1, paddingTop: SPACING.row, paddingHorizontal: SPACING.margin },
});
