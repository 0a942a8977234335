/** The newest alert that arrived while the app was open. It stays until opened or dismissed. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { dismissMessage, useInbox } from '../stores/pushState';
import { Banner } from './Banner';
import { Button, IconButton, Stack } from './ui';

export function PushNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const message = useInbox(({ messages }) => messages[0]);
  if (!message) return null;

  const { id, title, text, service } = message;
  const actions = (
    <Stack row>
      {service && (
        <Button
          compact
          kind="outlined"
          label={t('guide.open')}
          onPress={() => {
            dismissMessage(id);
            navigation.navigate('Service', service);
          }}
        />
      )}
      <IconButton icon="close" label={t('common.dismiss')} onPress={() => dismissMessage(id)} />
    </Stack>
  );
  return <Banner icon="bell" title={title} text={text} action={actions} />;
}
