/** A square button that shows only an icon. */

import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { SIZES, useTheme } from '../../theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  busy?: boolean;
}

export function IconButton({ icon, label, onPress, busy }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touch aria-label={label} aria-busy={busy} onPress={onPress} style={styles.target}>
      <Card style={styles.face}>
        {busy ? <ActivityIndicator aria-hidden color={colors.softInk} /> : <Icon name={icon} />}
      </Card>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // The target overhangs, so that the visible square lines up with the margin.
  target: { alignItems: 'center', margin: (SIZES.tile - SIZES.touch) / 2 },
  face: {
    width: SIZES.tile,
    height: SIZES.tile,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
