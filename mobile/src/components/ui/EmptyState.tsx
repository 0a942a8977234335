/** Says why there is nothing to show, and what to do next. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Stack } from './Stack';
import { Type } from './Type';

interface Props {
  heading: string;
  text: string;
  /** 1 where the empty state is the whole screen. */
  level?: 1 | 2;
  /** The button that leads on. */
  children?: ReactNode;
}

export function EmptyState({ heading, text, level = 2, children }: Props): ReactElement {
  return (
    <Stack gap={SPACING.section} style={styles.block}>
      <Stack gap={6}>
        <Type variant="subheading" level={level}>
          {heading}
        </Type>
        <Type tone="softInk">{text}</Type>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: SPACING.section },
});
