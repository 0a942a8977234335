/** Two labels on a track, with a thumb that slides to the chosen one. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../theme';
import { Card } from './Card';
import type { OneOf } from './oneOf';
import { Touch } from './Touch';
import { Type } from './Type';

export function TwoWaySwitch<Value extends string>(props: OneOf<Value>): ReactElement {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();
  const left = options[0]?.value === value ? '0%' : '50%';
  const slide = useAnimatedStyle(() => ({ left: withTiming(left, { duration: 280 }) }));
  return (
    <Card style={styles.track}>
      <View role="radiogroup" aria-label={label} style={styles.halves}>
        <Animated.View style={[styles.thumb, { backgroundColor: colors.ink }, slide]} />
        {options.map((option) => (
          <Touch
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.half}
          >
            <Type
              variant="strong"
              tone={option.value === value ? 'page' : 'softInk'}
              style={styles.label}
            >
              {option.label}
            </Type>
          </Touch>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { paddingVertical: 0, paddingHorizontal: 4 },
  halves: { flexDirection: 'row' },
  half: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  label: { textAlign: 'center' },
  thumb: { position: 'absolute', top: 4, bottom: 4, width: '50%', borderRadius: 7 },
});
