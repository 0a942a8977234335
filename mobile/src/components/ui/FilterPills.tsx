/** A scrolling row of pills, of which one is selected. */

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADII, SPACING, useTheme } from '../../theme';
import type { OneOf } from './oneOf';
import { Touch } from './Touch';
import { Type } from './Type';

export function FilterPills<Value extends string>(props: OneOf<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.ink, borderColor: colors.ink };
  const idle = { backgroundColor: colors.panel, borderColor: colors.line };
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.pills}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.pill, selected ? chosen : idle]}>
              <Type variant="micro" tone={selected ? 'page' : 'softInk'}>
                {option.label}
              </Type>
            </View>
          </Touch>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACING.margin, flexGrow: 0 },
  pills: { paddingHorizontal: SPACING.margin, gap: 6 },
  pill: { borderWidth: 1, borderRadius: RADII.pill, paddingHorizontal: 14, paddingVertical: 8 },
});
