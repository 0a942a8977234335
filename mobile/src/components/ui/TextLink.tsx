/** A quiet action in the accent colour, whose touch area overhangs its line of text. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Touch } from './Touch';
import { Type } from './Type';

interface Props {
  label: string;
  onPress: () => void;
  variant?: 'micro' | 'strong';
  /** Leads out of the app. */
  external?: boolean;
  spokenLabel?: string;
}

export function TextLink(props: Props): ReactElement {
  const { label, onPress, variant = 'strong', external, spokenLabel } = props;
  return (
    <Touch
      role={external ? 'link' : 'button'}
      aria-label={spokenLabel ?? label}
      onPress={onPress}
      style={styles.target}
    >
      <Stack row gap={6}>
        <Type variant={variant} tone="accent">
          {label}
        </Type>
        {external && <Icon name="external" size={14} tone="accent" />}
      </Stack>
    </Touch>
  );
}

const styles = StyleSheet.create({
  target: { marginVertical: -14, paddingVertical: 14, flexShrink: 1 },
});
