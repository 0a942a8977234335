/** Props and styles that react-native-web understands and React Native's types leave out. */

import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

interface WebAttributes {
  'aria-level'?: number;
  'aria-invalid'?: boolean;
  inert?: boolean;
  onKeyDown?: (event: KeyboardEvent) => void;
  touchAction?: 'pan-y';
  visibility?: 'hidden';
}

export function webOnly(attributes: WebAttributes): object {
  return Platform.OS === 'web' ? attributes : {};
}
