/** Stands in for content that has no reply yet: placeholders, or the reason once its read failed. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Read } from '../domain/reads';
import { Loading, type LoadingProps } from './Loading';
import { EmptyState, Type } from './ui';

interface Props extends LoadingProps {
  reads: Read[];
  /** For one section of a screen: a sentence in place of the full explanation. */
  missing?: string;
}

export function Awaiting({ reads, missing, ...placeholders }: Props): ReactElement {
  const { t } = useTranslation();
  if (!reads.some(({ failure }) => failure)) return <Loading {...placeholders} />;
  if (missing) return <Type tone="softInk">{missing}</Type>;
  return <EmptyState heading={t('notice.nothingHeld')} text={t('notice.nothingHeldText')} />;
}
