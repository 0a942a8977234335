/** Keeps the token in the phone's secure store. */

import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const KEY = 'token';

export function readToken(): Promise<string | null> {
  return getItemAsync(KEY);
}

export function writeToken(token: string | null): Promise<void> {
  return token === null ? deleteItemAsync(KEY) : setItemAsync(KEY, token);
}

/** On a phone, nothing else writes it. */
export function watchToken(_listener: () => void): () => void {
  return () => undefined;
}
