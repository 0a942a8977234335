/** A plain screen on top of the tabs: Back, a heading, and its sections. */

import type { ReactElement, ReactNode } from 'react';
import type { Read } from '../domain/reads';
import { BackRow } from './BackRow';
import { Page } from './Page';
import { ScreenHeader, ScreenScroll, Stack, Type } from './ui';

interface Props {
  label: string;
  heading: string;
  /** A sentence under the heading. */
  text?: string;
  reads?: Read[];
  sheet?: ReactNode;
  children: ReactNode;
}

export function SubPage({ label, heading, text, children, ...page }: Props): ReactElement {
  return (
    <Page {...page}>
      <BackRow />
      <ScreenScroll prose>
        <Stack>
          <ScreenHeader label={label} heading={heading} />
          {text !== undefined && <Type tone="softInk">{text}</Type>}
        </Stack>
        {children}
      </ScreenScroll>
    </Page>
  );
}
