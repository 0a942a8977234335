/** Stands in for comments that are on their way, could not be read, or do not exist. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loading } from '../../components/Awaiting';
import { Placeholder, Type } from '../../components/ui';
import type { Thread } from '../../hooks/useComments';

export function NoComments({ comments, reads, hasMore }: Thread): ReactElement | null {
  const { t } = useTranslation();
  if (comments) {
    return comments.length > 0 || hasMore ? null : <Type tone="softInk">{t('comments.none')}</Type>;
  }
  if (reads.some(({ failure }) => failure)) {
    return <Type tone="softInk">{t('comments.missing')}</Type>;
  }
  return (
    <Loading>
      <Placeholder height={64} />
    </Loading>
  );
}
