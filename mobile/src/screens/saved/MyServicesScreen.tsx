/** My Services: the account's saved entries, and those kept on this device. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { SignInInvite } from '../../components/SignInPrompt';
import { ScreenHeader, ScreenScroll, Type } from '../../components/ui';
import { useEntitlement, useSignedIn } from '../../hooks/useAccount';
import { usePull } from '../../hooks/usePull';
import { useAccountSaves, useDeviceSaves } from '../../hooks/useSaved';
import { InAccount } from './InAccount';
import { OnDevice } from './OnDevice';

export function MyServicesScreen(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const account = useAccountSaves();
  const device = useDeviceSaves();
  const entitlement = useEntitlement();
  const reads = [...account.reads, ...device.reads, entitlement];
  const used = account.rows?.length;
  const limit = entitlement.reply?.body.limits.maxSaved;
  const counter = used !== undefined && limit !== undefined && (
    <Type variant="title" tone="softInk">
      {t('common.usage', { used, limit })}
    </Type>
  );

  return (
    <Page reads={reads}>
      <ScreenScroll pull={usePull(reads)}>
        <ScreenHeader
          label={t('myServices.label')}
          heading={t('tabs.MyServices')}
          trailing={counter}
        />
        {!signedIn && (
          <SignInInvite heading={t('myServices.guest')} text={t('myServices.guestText')} />
        )}
        {signedIn && !account.rows && <Awaiting reads={account.reads} rows={3} />}
        {account.rows && <InAccount rows={account.rows} limit={limit} />}
        {device.rows && device.rows.length > 0 && <OnDevice rows={device.rows} />}
      </ScreenScroll>
    </Page>
  );
}
