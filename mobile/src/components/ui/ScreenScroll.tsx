/** A screen's scrolling body, as a stack of sections. */

import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACING } from '../../theme';
import { useScrolling, type PullToRefresh } from './useScrolling';

interface Props {
  pull?: PullToRefresh;
  /** May hold no control, so it takes the keyboard's focus itself and can be scrolled by keys. */
  prose?: boolean;
  children: ReactNode;
}

export function ScreenScroll({ pull, prose, children }: Props): ReactElement {
  return (
    <ScrollView {...useScrolling(pull, SPACING.section)} tabIndex={prose ? 0 : undefined}>
      {children}
    </ScrollView>
  );
}
