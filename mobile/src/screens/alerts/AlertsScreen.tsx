/** Notification Preferences: the master switch, a toggle per service, and quiet hours. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '../../components/Awaiting';
import { SandboxSheet } from '../../components/SandboxSheet';
import { SignInInvite } from '../../components/SignInPrompt';
import { SubPage } from '../../components/SubPage';
import { useProfile, useSignedIn } from '../../hooks/useAccount';
import { useAlertToggles } from '../../hooks/useAlerts';
import { useSandboxQuestion } from '../../hooks/useSandboxQuestion';
import { useAccountSaves } from '../../hooks/useSaved';
import { MasterSwitch } from './MasterSwitch';
import { QuietHours } from './QuietHours';
import { ServiceToggles } from './ServiceToggles';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useSignedIn();
  const question = useSandboxQuestion();
  const profileRead = useProfile();
  const togglesRead = useAlertToggles();
  const saves = useAccountSaves();
  const reads = [profileRead, togglesRead, ...saves.reads];
  const profile = profileRead.reply?.body;
  const toggles = togglesRead.reply?.body.items;
  const saved = saves.rows?.map(({ item }) => item);

  return (
    <SubPage
      label={t('tabs.Settings')}
      heading={t('alerts.heading')}
      reads={reads}
      sheet={question && <SandboxSheet {...question} />}
    >
      {!signedIn && <SignInInvite text={t('alerts.guest')} />}
      {profile && <MasterSwitch profile={profile} />}
      {profile && toggles && saved ? (
        <ServiceToggles saved={saved} toggles={toggles} masterOn={profile.masterAlerts} />
      ) : (
        signedIn && <Awaiting reads={reads} rows={2} />
      )}
      {profile && <QuietHours profile={profile} />}
    </SubPage>
  );
}
