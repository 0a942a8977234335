/** A part of a screen under a micro-label. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Stack } from './Stack';
import { Type } from './Type';

interface Props {
  label: string;
  /** At the right of the label: a second micro-label, or a control. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Section({ label, aside, children }: Props): ReactElement {
  return (
    <Stack gap={SPACING.label}>
      <Stack spread style={styles.labels}>
        <Type variant="micro" tone="softInk" level={2}>
          {label}
        </Type>
        {typeof aside === 'string' ? (
          <Type variant="micro" tone="quietInk">
            {aside}
          </Type>
        ) : (
          aside
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Keeps a link's overhanging touch area above the content.
  labels: { zIndex: 1 },
});
