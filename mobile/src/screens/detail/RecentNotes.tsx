/** What other people wrote with their reports. */

import type { Report } from '@outage/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Loading } from '../../components/Awaiting';
import { Button, Placeholder, RowCard, Section, Stack, Type } from '../../components/ui';
import type { Read } from '../../domain/reads';
import { countryInSentence } from '../../i18n/countryName';
import { formatMoment } from '../../i18n/format';
import { SPACING } from '../../theme';

const SHOWN_AT_FIRST = 5;

function Note({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap={2} style={styles.note}>
      <Stack spread>
        <Type variant="strong">{t(`problem.${report.problemType}`)}</Type>
        <Type variant="micro" tone="quietInk">
          {formatMoment(report.createdAt)}
        </Type>
      </Stack>
      <Type tone="softInk">{report.note}</Type>
    </Stack>
  );
}

interface Props {
  read: Read;
  notes?: Report[];
  country: string;
}

export function RecentNotes({ read, notes, country }: Props): ReactElement {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const shown = (expanded ? notes : notes?.slice(0, SHOWN_AT_FIRST)) ?? [];
  const hidden = (notes?.length ?? 0) - shown.length;
  return (
    <Section label={t('detail.notes')}>
      {!notes && read.failure && <Type tone="softInk">{t('detail.notesMissing')}</Type>}
      {!notes && !read.failure && (
        <Loading>
          <Placeholder height={64} />
        </Loading>
      )}
      {notes?.length === 0 && (
        <Type tone="softInk">{t('detail.noNotes', { country: countryInSentence(country) })}</Type>
      )}
      {shown.length > 0 && (
        <RowCard>
          {shown.map((report) => (
            <Note key={report.id} report={report} />
          ))}
        </RowCard>
      )}
      {hidden > 0 && (
        <Button
          compact
          kind="outlined"
          label={t('detail.moreNotes', { count: hidden })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.row },
});
