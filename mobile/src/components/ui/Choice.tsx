/** One outlined answer in a group of which one is picked. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Type } from './Type';

interface Props {
  icon: IconName;
  label: string;
  selected: boolean;
  onPress: () => void;
}

export function Choice({ icon, label, selected, onPress }: Props): ReactElement {
  const { colors, textScale } = useTheme();
  const tone = selected ? 'ink' : 'softInk';
  const look = selected
    ? { borderColor: colors.accent, backgroundColor: colors.accentWash }
    : { borderColor: colors.strongLine };
  return (
    <Touch
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.choice, look, { flexBasis: textScale > 1.3 ? '100%' : '40%' }]}
    >
      <Icon name={selected ? 'check' : icon} size={16} tone={tone} bold={selected} />
      <Type variant="strong" tone={tone}>
        {label}
      </Type>
    </Touch>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    minHeight: SIZES.field,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
});
