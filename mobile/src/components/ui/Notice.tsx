/** The washed strip behind the offline banner, the retry row and toasts. Screen readers hear it. */

import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { Type } from './Type';

export interface NoticeProps {
  icon: IconName;
  title: string;
  text?: string;
  action?: ReactNode;
}

export function Notice({ icon, title, text, action }: NoticeProps): ReactElement {
  const { colors, textScale } = useTheme();
  const wash = { backgroundColor: colors.accentWash, borderColor: colors.accentLine };

  // Phones need telling. A browser speaks the alert role by itself.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text ? `${title}. ${text}` : title);
  }, [title, text]);

  return (
    <View style={[styles.ground, { backgroundColor: colors.page }]}>
      <Stack row gap={SPACING.row} style={[styles.strip, wash]}>
        {textScale < 1.5 && <Icon name={icon} size={18} tone="ink" />}
        <View role="alert" style={styles.text}>
          <Type variant="strong">{title}</Type>
          {text !== undefined && (
            <Type variant="small" tone="softInk">
              {text}
            </Type>
          )}
        </View>
        {action}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: RADII.card },
  strip: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: RADII.card,
    paddingLeft: 14,
    paddingRight: 8,
  },
  text: { flex: 1, paddingVertical: 8 },
});
