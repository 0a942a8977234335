/** A screen's scrolling body, as a stack of sections or as a virtualised list. */

import type { ReactElement, ReactNode } from 'react';
import {
  FlatList,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';
import { Hairline } from './Card';

export interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

function useScrolling(pull: PullToRefresh | undefined, gap: number): ScrollViewProps {
  const { colors } = useTheme();
  const paddingBottom = SPACING.margin + useSafeAreaInsets().bottom;
  return {
    contentContainerStyle: [styles.content, { gap, paddingBottom }],
    keyboardShouldPersistTaps: 'handled',
    automaticallyAdjustKeyboardInsets: true,
    refreshControl: pull && <RefreshControl {...pull} tintColor={colors.softInk} />,
  };
}

interface ScrollProps {
  pull?: PullToRefresh;
  /** May hold no control, so it takes the keyboard's focus itself and can be scrolled by keys. */
  prose?: boolean;
  children: ReactNode;
}

export function ScreenScroll({ pull, prose, children }: ScrollProps): ReactElement {
  return (
    <ScrollView {...useScrolling(pull, SPACING.section)} tabIndex={prose ? 0 : undefined}>
      {children}
    </ScrollView>
  );
}

type ListProps<Item> = FlatListProps<Item> & { pull?: PullToRefresh };

export function ScreenList<Item>({ pull, ...list }: ListProps<Item>): ReactElement {
  return (
    <FlatList
      {...useScrolling(pull, 0)}
      ItemSeparatorComponent={Hairline}
      initialNumToRender={14}
      windowSize={7}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.margin, paddingTop: SPACING.section },
});
