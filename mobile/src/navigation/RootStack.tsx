/** The screens: the tabs at the bottom of a stack, and everything else on top of them. */

import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { CrashScreen } from '../screens/CrashScreen';
import { DetailScreen } from '../screens/detail/DetailScreen';
import { CountryScreen } from '../screens/onboarding/CountryScreen';
import { GuideScreen } from '../screens/onboarding/GuideScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { forgetReplies } from '../services/queryClient';
import { usePreferences } from '../stores/preferences';
import { clearRecents } from '../stores/recents';
import { useTheme } from '../theme';
import { linking, type StackRoutes } from './routes';
import { Tabs } from './Tabs';

const { Navigator, Screen } = createNativeStackNavigator<StackRoutes>();

/** Onboarding stands in for the tabs only, so a shared link never has to pass through it. */
function TabsOrWelcome(): ReactElement {
  return usePreferences(({ country }) => country) ? <Tabs /> : <WelcomeScreen />;
}

/** Stored data may be what broke the screen, and would break it again. */
function forgetWhatWasShown(): void {
  clearRecents();
  void forgetReplies(() => true);
}

export function RootStack(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors, reducedMotion } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{
        formatter: (options) =>
          options?.title ? t('app.title', { page: options.title }) : t('app.name'),
      }}
    >
      <Navigator
        screenOptions={{ headerShown: false, animation: reducedMotion ? 'none' : 'default' }}
        screenLayout={({ children }) => (
          <ErrorBoundary FallbackComponent={CrashScreen} onReset={forgetWhatWasShown}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Screen name="Tabs" component={TabsOrWelcome} />
        <Screen name="Service" component={DetailScreen} />
        <Screen name="Website" component={DetailScreen} />
        <Screen name="Guide" component={GuideScreen} options={{ title: t('guide.heading') }} />
        <Screen
          name="Country"
          component={CountryScreen}
          options={{ title: t('country.heading') }}
        />
        <Screen name="About" component={AboutScreen} options={{ title: t('about.heading') }} />
      </Navigator>
    </NavigationContainer>
  );
}
