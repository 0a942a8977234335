/** What a screen's scrolling body has in common, whether it is a stack of sections or a list. */

import { RefreshControl, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

export function useScrolling(pull: PullToRefresh | undefined, gap: number): ScrollViewProps {
  const { colors } = useTheme();
  const paddingBottom = SPACING.margin + useSafeAreaInsets().bottom;
  return {
    contentContainerStyle: [styles.content, { gap, paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    refreshControl: pull && <RefreshControl {...pull} tintColor={colors.softInk} />,
  };
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.section },
});
