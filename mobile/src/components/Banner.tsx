/** A notice across the top of a screen. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Notice, type NoticeProps } from './ui';

export function Banner(notice: NoticeProps): ReactElement {
  return (
    <View style={styles.slot}>
      <Notice {...notice} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.row, paddingBottom: 2 },
});
