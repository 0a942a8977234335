/** One toggle for each saved service that allows alerts. */

import type { AlertPref, Entry } from '@outage/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LogoTile } from '../../components/LogoTile';
import { RowCard, Section, ToggleRow, Type } from '../../components/ui';
import { useEntitlement } from '../../hooks/useAccount';
import { useAlertToggle } from '../../hooks/useAlerts';

const ServiceToggle = memo(function ServiceToggle({
  entry,
  enabled,
}: {
  entry: Entry;
  enabled: boolean;
}): ReactElement {
  const { mutate, isPending, variables } = useAlertToggle(entry.id);
  return (
    <ToggleRow
      title={entry.name}
      leading={<LogoTile entry={entry} />}
      value={isPending ? variables : enabled}
      busy={isPending}
      onChange={mutate}
    />
  );
});

interface Props {
  saved: Entry[];
  toggles: AlertPref[];
  masterOn: boolean;
}

export function ServiceToggles({ saved, toggles, masterOn }: Props): ReactElement {
  const { t } = useTranslation();
  const limit = useEntitlement().reply?.body.limits.maxAlerts;
  const services = saved.filter(({ alertsEligible }) => alertsEligible);
  const enabledIds = toggles.filter(({ enabled }) => enabled).map(({ serviceId }) => serviceId);
  const used = enabledIds.length;
  return (
    <Section
      label={t('alerts.services')}
      aside={limit !== undefined && t('common.usage', { used, limit })}
    >
      {services.length > 0 ? (
        <RowCard>
          {services.map((entry) => (
            <ServiceToggle key={entry.id} entry={entry} enabled={enabledIds.includes(entry.id)} />
          ))}
        </RowCard>
      ) : (
        <Type tone="softInk">{t('alerts.noServices')}</Type>
      )}
      {used > 0 && !masterOn && (
        <Type variant="small" tone="caution">
          {t('alerts.masterOff')}
        </Type>
      )}
    </Section>
  );
}
