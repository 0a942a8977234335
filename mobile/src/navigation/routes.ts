/** The routes, their parameters, and the links that lead to them. */

import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { APP_SCHEME, SERVER_ORIGIN } from '../services/config';

export type TabRoutes = {
  Home: undefined;
  Explore: undefined;
  MyServices: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Service: { slug: string; country?: string };
  Website: { domain: string; country?: string };
  Guide: undefined;
  Country: undefined;
  About: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [`${APP_SCHEME}://`, SERVER_ORIGIN],
  config: {
    // A link opens on top of the tabs, so Back always has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        path: '',
        screens: { Home: '', Explore: 'explore', MyServices: 'my-services', Settings: 'settings' },
      },
      Service: 'service/:slug',
      Website: 'website/:domain',
      Guide: 'guide',
      Country: 'country',
      About: 'about',
    },
  },
};
