/** What this device knows of its notification permission, and the messages not yet dismissed. */

import { create } from 'zustand';
import type { Permission, PushMessage } from '../services/push';
import { storedState } from './storedState';

export const usePermission = storedState<{ permission: Permission }>('push', ({ permission }) => ({
  permission: permission === 'granted' || permission === 'denied' ? permission : 'unasked',
}));

/** Android reports "denied" before it has ever asked, so only a device that was asked is blocked. */
export function noteAllowed(allowed: boolean): void {
  if (allowed || usePermission.getState().permission !== 'unasked') {
    usePermission.setState({ permission: allowed ? 'granted' : 'denied' });
  }
}

export const useInbox = create<{ messages: PushMessage[] }>(() => ({ messages: [] }));

export function receiveMessage(message: PushMessage): void {
  useInbox.setState(({ messages }) => ({ messages: [message, ...messages] }));
}

export function dismissMessage(dismissed: string): void {
  useInbox.setState(({ messages }) => ({
    messages: messages.filter(({ id }) => id !== dismissed),
  }));
}

export function clearInbox(): void {
  useInbox.setState({ messages: [] });
}
