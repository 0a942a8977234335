/** What the app needs from a push vendor. */

export interface PushMessage {
  id: string;
  title: string;
  text: string;
  /** The page that it leads to. */
  service?: { slug: string; country: string };
}

export type Permission = 'unasked' | 'granted' | 'denied';

export interface PushService {
  /** Asks the user if the system still allows that. `unasked` means that they gave no answer. */
  requestPermission(): Promise<Permission>;
  /** Null without permission. It never asks. */
  getToken(): Promise<string | null>;
  /** For messages that arrive while the app is open. Returns the way to stop listening. */
  onNotification(handler: (message: PushMessage) => void): () => void;
  openSystemSettings(): Promise<void>;
}
