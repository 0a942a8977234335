/** The phone's own permission and notification tray, for the local push version. */

import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { i18n } from '../../i18n';
import type { Permission, PushMessage } from './PushService';

const channelId = 'alerts';

export const system = {
  isAllowed: async (): Promise<boolean> => (await getPermissionsAsync()).granted,

  async requestPermission(): Promise<Permission> {
    // Android asks only once the app has a channel.
    if (Platform.OS === 'android') {
      const channel = { name: i18n.t('alerts.master'), importance: AndroidImportance.HIGH };
      await setNotificationChannelAsync(channelId, channel);
    }
    return (await requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  openSettings: (): Promise<void> => Linking.openSettings(),

  async display({ title, text }: PushMessage): Promise<void> {
    // Without a handler, the system shows nothing for the app in front.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    await scheduleNotificationAsync({
      content: { title, body: text },
      trigger: Platform.OS === 'android' ? { channelId } : null,
    });
  },
};
