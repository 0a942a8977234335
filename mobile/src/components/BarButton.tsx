/** A button beside Back. Where its word would crowd the row, it shows only its icon. */

import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../theme';
import { Button, IconButton, type IconName } from './ui';

/** The width that Back, two worded buttons and Share need at the default text size. */
const ROOM_FOR_WORDS = 350;

interface Props {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  busy?: boolean;
  onPress: () => void;
}

export function BarButton(props: Props): ReactElement {
  const { textScale } = useTheme();
  const crowded = useWindowDimensions().width < ROOM_FOR_WORDS * textScale;
  if (crowded) return <IconButton {...props} label={props.spokenLabel ?? props.label} />;
  return <Button compact kind="outlined" {...props} />;
}
