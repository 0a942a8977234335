/** A browser has no secure store, so the token is kept in the site's own storage. */

const KEY = 'token';

export async function readToken(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeToken(token: string | null): Promise<void> {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}
