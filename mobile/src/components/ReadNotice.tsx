/** The offline banner and the retry row, above whatever is cached. */

import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read, RequestFailure } from '../domain/reads';
import { usePull } from '../hooks/usePull';
import { formatMoment } from '../i18n/format';
import { Banner } from './Banner';
import { Button, type NoticeProps } from './ui';

function wordingFor(
  { kind }: RequestFailure,
  lastUpdated: string | undefined,
  t: TFunction,
): NoticeProps {
  const title = lastUpdated ?? t('failure.offline.title');
  switch (kind) {
    case 'offline':
      return { icon: 'wifiOff', title, text: t('notice.offline') };
    case 'unreachable':
    case 'timeout':
      return { icon: 'serverOff', title, text: t('notice.unreachable') };
    case 'server':
      return { icon: 'alert', title: t('failure.server.title'), text: lastUpdated };
    case 'throttled':
      return { icon: 'alert', title: t('failure.tooManyAttempts'), text: lastUpdated };
    case 'refused':
      return { icon: 'alert', title: t('notice.refused'), text: lastUpdated };
  }
}

export function ReadNotice({ reads }: { reads: Read[] }): ReactElement | null {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePull(reads);
  const failure = reads.find((read) => read.failure)?.failure;
  if (!failure) return null;

  const times = reads.flatMap(({ reply }) => (reply ? [reply.fetchedAt] : []));
  const lastUpdated =
    times.length > 0
      ? t('notice.lastUpdated', { time: formatMoment(Math.min(...times)) })
      : undefined;
  return (
    <Banner
      {...wordingFor(failure, lastUpdated, t)}
      action={
        <Button
          compact
          kind="outlined"
          label={t('common.retry')}
          busy={refreshing}
          onPress={onRefresh}
        />
      }
    />
  );
}
