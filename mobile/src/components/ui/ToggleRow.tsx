/** A list row that is one switch, so that the whole of it can be pressed. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import { ListRow } from './ListRow';
import { Stack } from './Stack';
import { Touch } from './Touch';

interface Props {
  title: string;
  leading?: ReactNode;
  value: boolean;
  /** Ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ title, leading, value, busy, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const track = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.well, borderColor: colors.bar };
  return (
    <Touch
      role="switch"
      aria-label={title}
      aria-checked={value}
      aria-busy={busy}
      onPress={() => busy || onChange(!value)}
    >
      <Stack row gap={SPACING.row}>
        <Stack fill>
          <ListRow title={title} leading={leading} />
        </Stack>
        <View style={[styles.track, track, value && styles.on, busy && styles.busy]}>
          <View style={[styles.thumb, { backgroundColor: value ? colors.page : colors.bar }]} />
        </View>
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderWidth: 1, borderRadius: RADII.pill },
  on: { alignItems: 'flex-end' },
  busy: { opacity: 0.5 },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill },
});
