/** A screen of this app: the frame, the demo label, and the banner for reads that failed. */

import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Read } from '../domain/reads';
import { useInstall } from '../stores/install';
import { useTheme } from '../theme';
import { ReadNotice } from './ReadNotice';
import { Screen, Type, type ScreenProps } from './ui';

interface Props extends Omit<ScreenProps, 'behind'> {
  /** Everything on screen that came from the server. */
  reads?: Read[];
}

export function Page({ reads = [], children, ...frame }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const demo = useInstall((install) => install.demo);
  const inFront = useIsFocused();
  return (
    <Screen behind={!inFront} {...frame}>
      {demo && (
        <View style={[styles.demo, { backgroundColor: colors.accentWash }]}>
          <Type variant="tab" tone="accent">
            {t('app.demo')}
          </Type>
        </View>
      )}
      {inFront && <ReadNotice reads={reads} />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  demo: { alignItems: 'center', paddingVertical: 4 },
});
