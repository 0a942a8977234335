/** A search field that reports its text once the typing pauses. */

import { QUERY_LIMIT } from '@outage/contract/rules';
import { useEffect, useRef, type ReactElement } from 'react';
import { useDebouncedCallback } from 'use-debounce';

interface Props {
  label: string;
  value: string;
  onSearch(q: string): void;
}

const PAUSE_MS = 250;

export function SearchBox({ label, value, onSearch }: Props): ReactElement {
  const input = useRef<HTMLInputElement>(null);
  const search = useDebouncedCallback(onSearch, PAUSE_MS);
  // `value` lags behind the typing, so the field follows it only when the curator is elsewhere.
  useEffect(() => {
    if (input.current && input.current !== document.activeElement) input.current.value = value;
  }, [value]);
  return (
    <label className="tight">
      {label}
      <input
        ref={input}
        type="search"
        maxLength={QUERY_LIMIT}
        onChange={(event) => search(event.target.value.trim())}
      />
    </label>
  );
}
