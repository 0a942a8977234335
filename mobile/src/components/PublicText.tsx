/** A note or a comment in a list, with the button that opens what can be done about it. */

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatMoment } from '../i18n/format';
import { SPACING } from '../theme';
import { useSheet } from './sheetSlot';
import { Icon, Stack, Touch, Type, type IconName } from './ui';

interface Props {
  title: string;
  createdAt: string;
  text: string;
  action?: { icon: IconName; label: string; sheet: ReactNode };
}

export function PublicText({ title, createdAt, text, action }: Props): ReactElement {
  const sheet = useSheet();
  return (
    <Stack gap={2} style={styles.row}>
      <Stack row gap={0} style={styles.head}>
        <Stack spread fill>
          <Type variant="strong">{title}</Type>
          <Type variant="micro" tone="quietInk">
            {formatMoment(createdAt)}
          </Type>
        </Stack>
        {action && (
          <Touch
            aria-label={action.label}
            onPress={() => sheet.open(action.sheet)}
            style={styles.action}
          >
            <Icon name={action.icon} size={16} tone="quietInk" />
          </Touch>
        )}
      </Stack>
      <Type tone="softInk">{text}</Type>
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.row },
  // Keeps the button's overhanging touch area above the text.
  head: { zIndex: 1 },
  action: { alignItems: 'center', marginVertical: -12, marginRight: -12 },
});
