/** A card that suggests one thing to do. */

import type { ComponentProps, ReactElement } from 'react';
import { Button, Card, Stack, Type } from './ui';

interface Props extends ComponentProps<typeof Button> {
  title: string;
  text: string;
}

export function OfferCard({ title, text, ...button }: Props): ReactElement {
  return (
    <Card>
      <Stack gap={4}>
        <Type variant="title">{title}</Type>
        <Type tone="softInk">{text}</Type>
      </Stack>
      <Button compact {...button} />
    </Card>
  );
}
