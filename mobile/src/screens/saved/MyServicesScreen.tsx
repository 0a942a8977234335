/** My Services: the saved entries. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/Page';
import { Button, EmptyState, ScreenHeader, ScreenScroll } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function MyServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Page>
      <ScreenScroll>
        <ScreenHeader label={t('myServices.label')} heading={t('tabs.MyServices')} />
        <EmptyState heading={t('myServices.empty')} text={t('myServices.emptyText')}>
          <Button
            kind="outlined"
            label={t('common.explore')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
          />
        </EmptyState>
      </ScreenScroll>
    </Page>
  );
}
