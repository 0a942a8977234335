/** The app's only ad: a card for its own plans, shown to guests and on Free. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Section, Stack, Type } from '../../components/ui';
import { useEntitlement, useSignedIn } from '../../hooks/useAccount';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function HouseAd(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const adFree = useEntitlement().reply?.body.limits.adFree;
  // Someone who may have paid sees none while their plan is unknown.
  if (adFree ?? signedIn) return null;
  return (
    <Section label={t('ad.label')}>
      <Card>
        <Stack gap={4}>
          <Type variant="title">{t('ad.title')}</Type>
          <Type tone="softInk">{t('ad.text')}</Type>
        </Stack>
        <Button
          compact
          kind="outlined"
          label={t('ad.action')}
          onPress={() => navigation.navigate('Plans')}
        />
      </Card>
    </Section>
  );
}
