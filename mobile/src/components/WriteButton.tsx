/** A sheet's button that makes a write. The sheet closes on success, and stays for another try. */

import type { ComponentProps, ReactElement } from 'react';
import type { Write } from '../hooks/useWrite';
import { useSheet } from './sheetSlot';
import { Button } from './ui';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'kind'> {
  write: Write;
  onDone?: () => void;
}

export function WriteButton({ write, onDone, ...button }: Props): ReactElement {
  const sheet = useSheet();
  function onSuccess(): void {
    sheet.close();
    onDone?.();
  }
  return (
    <Button
      {...button}
      busy={write.isPending}
      onPress={() => write.mutate(undefined, { onSuccess })}
    />
  );
}
