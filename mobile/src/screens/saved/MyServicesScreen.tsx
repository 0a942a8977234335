/** My Services: the account's saved entries, and those kept on this device. */

import type { EntryRow } from '@outage/contract';
import { GUEST_SAVE_LIMIT } from '@outage/contract/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { Page } from '../../components/Page';
import { SignInInvite } from '../../components/SignInPrompt';
import {
  Button,
  EmptyState,
  RowCard,
  ScreenHeader,
  ScreenScroll,
  Section,
  Type,
} from '../../components/ui';
import type { Stamped } from '../../domain/reads';
import { useEntitlement, useSignedIn } from '../../hooks/useAccount';
import { usePull } from '../../hooks/usePull';
import { useAccountSaves, useDeviceSaves } from '../../hooks/useSaved';
import { mergeKept, type Shelf } from '../../hooks/useSaving';
import { useWrite } from '../../hooks/useWrite';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SavedRow } from './SavedRow';

type Rows = Stamped<EntryRow>[];

function SavedList({ rows, shelf }: { rows: Rows; shelf: Shelf }): ReactElement {
  return (
    <RowCard>
      {rows.map((row) => (
        <SavedRow key={row.item.id} shelf={shelf} {...row} />
      ))}
    </RowCard>
  );
}

function InAccount({ rows, limit = Infinity }: { rows: Rows; limit?: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (rows.length === 0) {
    return (
      <EmptyState heading={t('myServices.empty')} text={t('myServices.emptyText')}>
        <Button
          kind="outlined"
          label={t('common.explore')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <SavedList rows={rows} shelf="account" />
      {rows.length >= limit && (
        <>
          <Type tone="softInk">
            {t(rows.length > limit ? 'myServices.over' : 'myServices.full')}
          </Type>
          <Button
            compact
            kind="outlined"
            label={t('ad.action')}
            onPress={() => navigation.navigate('Plans')}
          />
        </>
      )}
    </>
  );
}

function OnDevice({ rows }: { rows: Rows }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const signedIn = useSignedIn();
  const merge = useWrite(async () => {
    if (!(await mergeKept())) navigation.navigate('Plans', { reached: 'saved' });
  });
  const usage = t('common.usage', { used: rows.length, limit: GUEST_SAVE_LIMIT });
  return (
    <Section label={t('myServices.onDevice')} aside={!signedIn && usage}>
      <SavedList rows={rows} shelf="device" />
      {signedIn && (
        <Button
          compact
          kind="outlined"
          label={t('myServices.merge')}
          busy={merge.isPending}
          onPress={() => merge.mutate()}
        />
      )}
    </Section>
  );
}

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
