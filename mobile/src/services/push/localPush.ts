/** Push without a vendor: a fake token, and alerts fetched from our server while the app is open. */

import type { Alert } from '@outage/contract';
import { SECOND } from '@outage/contract/rules';
import { focusManager } from '@tanstack/react-query';
import { i18n } from '../../i18n';
import { countryInSentence } from '../../i18n/countryName';
import { formatMoment } from '../../i18n/format';
import { alertsApi } from '../alertsApi';
import { randomId } from '../randomId';
import type { PushMessage, PushService } from './PushService';
import { system } from './system';

const FAKE_TOKEN = 'local';
const COLLECT_EVERY = 15 * SECOND;

const handlers = new Set<(message: PushMessage) => void>();

function emit(message: PushMessage): void {
  handlers.forEach((handler) => handler(message));
  system.display(message).catch(() => undefined);
}

function messageOf({ id, name, slug, countryCode, createdAt }: Alert): PushMessage {
  const where = { country: countryInSentence(countryCode), time: formatMoment(createdAt) };
  return {
    id,
    title: i18n.t('alerts.message.title', { name }),
    text: i18n.t('alerts.message.text', where),
    service: { slug, country: countryCode },
  };
}

function collect(): void {
  if (!focusManager.isFocused()) return;
  // After a failure the alerts go on waiting, for the next round.
  alertsApi.collect().then(
    ({ items }) => items.map(messageOf).forEach(emit),
    () => undefined,
  );
}

export const localPush: PushService = {
  requestPermission: system.requestPermission,
  openSystemSettings: system.openSettings,
  getToken: async () => ((await system.isAllowed()) ? FAKE_TOKEN : null),

  onNotification(handler) {
    handlers.add(handler);
    const timer = setInterval(collect, COLLECT_EVERY);
    const stopWatchingFocus = focusManager.subscribe(collect);
    collect();
    return () => {
      handlers.delete(handler);
      clearInterval(timer);
      stopWatchingFocus();
    };
  },
};

export function emitTestMessage(): void {
  emit({ id: randomId(), title: i18n.t('alerts.test.title'), text: i18n.t('alerts.test.text') });
}
