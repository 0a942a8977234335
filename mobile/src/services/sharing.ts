/** Hands a link to the system's share sheet, or to the clipboard where there is none. */

import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function shareLink(
  title: string,
  url: string,
): Promise<'shared' | 'copied' | 'failed'> {
  try {
    // Android shares only the message.
    await Share.share(Platform.OS === 'android' ? { title, message: url } : { title, url });
    return 'shared';
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'shared';
    return (await setStringAsync(url).catch(() => false)) ? 'copied' : 'failed';
  }
}
