/** The app's only ad: a card for its own plans, shown to guests and on Free. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OfferCard } from '../../components/OfferCard';
import { Section } from '../../components/ui';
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
      <OfferCard
        title={t('ad.title')}
        text={t('ad.text')}
        kind="outlined"
        label={t('ad.action')}
        onPress={() => navigation.navigate('Plans')}
      />
    </Section>
  );
}
