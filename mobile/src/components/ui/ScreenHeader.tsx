/** A screen's micro-label and heading, in place of the native header. */

import type { ReactElement, ReactNode } from 'react';
import { Stack } from './Stack';
import { Type } from './Type';

interface Props {
  label: string;
  heading: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** Longer headings, such as a bank's legal name, are set one step smaller. */
const LONG_HEADING = 28;

export function ScreenHeader({ label, heading, leading, trailing }: Props): ReactElement {
  return (
    <Stack row gap={14}>
      {leading}
      <Stack fill gap={4}>
        <Type variant="micro" tone="softInk">{`§ ${label}`}</Type>
        <Type variant={heading.length > LONG_HEADING ? 'subheading' : 'heading'} level={1}>
          {heading}
        </Type>
      </Stack>
      {trailing}
    </Stack>
  );
}
