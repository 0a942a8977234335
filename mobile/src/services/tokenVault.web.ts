/** A browser has no secure store, so the token is kept in the site's own storage. */

const KEY = 'token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}

/** Tells `listener` when another tab has signed in or out. */
export function watchToken(listener: () => void): () => void {
  const onStorage = ({ key }: StorageEvent): void => {
    if (key === KEY) listener();
  };
  window.addEventListener('storage', onStorage);
  return () => window.removeEventListener('storage', onStorage);
}
