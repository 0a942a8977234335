/** Typed navigation for screens and the components in them. */

import type { Entry } from '@outage/contract';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { rememberEntry } from '../stores/recents';
import type { StackRoutes } from './routes';

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Remembers the entry first, which is how Detail can draw it before any reply. */
export function useOpenEntry(country: string): (entry: Entry) => void {
  const navigation = useAppNavigation();
  return (entry) => {
    Keyboard.dismiss();
    rememberEntry(entry);
    if (entry.type === 'service') navigation.navigate('Service', { slug: entry.slug, country });
    else navigation.navigate('Website', { domain: entry.domain, country });
  };
}
