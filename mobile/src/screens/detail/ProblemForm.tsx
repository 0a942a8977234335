/** The report sheet: a problem type, an optional note, and Submit. */

import type { Entry } from '@outage/contract';
import { NOTE_LIMIT, PROBLEM_TYPES, textLength, type ProblemType } from '@outage/contract/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Choice, Sheet, Stack, TextField, Type, type IconName } from '../../components/ui';
import { useCountry } from '../../hooks/useCountry';
import { useFiling } from '../../hooks/useReports';
import { countryInSentence } from '../../i18n/countryName';
import { editDraft, useDraft } from '../../stores/drafts';

const ICONS: Record<ProblemType, IconName> = {
  login: 'logIn',
  app_crash: 'bug',
  website: 'globe',
  connection: 'wifiOff',
  payments: 'card',
  other: 'more',
};

interface Props {
  entry: Entry;
  country: string;
  onClose: () => void;
}

export function ProblemForm({ entry, country, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { problemType, note } = useDraft(entry.id);
  const filing = useFiling(entry, country);
  const abroad = useCountry() !== country;
  const [attempted, setAttempted] = useState(false);
  const [typing, setTyping] = useState(false);
  const length = textLength(note);
  const excess = length - NOTE_LIMIT;

  function submit(): void {
    setAttempted(true);
    if (problemType && excess <= 0) filing.submit({ problemType, note }, onClose);
  }

  return (
    <Sheet heading={t('report.heading', { name: entry.name })} typing={typing} onClose={onClose}>
      {abroad && (
        <Type tone="softInk">
          {t('report.otherCountry', { country: countryInSentence(country) })}
        </Type>
      )}
      <Stack row role="radiogroup" aria-label={t('report.problemType')} style={styles.wrapping}>
        {PROBLEM_TYPES.map((type) => (
          <Choice
            key={type}
            icon={ICONS[type]}
            label={t(`problem.${type}`)}
            selected={type === problemType}
            onPress={() => editDraft(entry.id, { problemType: type })}
          />
        ))}
      </Stack>
      {attempted && !problemType && (
        <Type variant="small" tone="bad" role="alert">
          {t('report.pickOne')}
        </Type>
      )}
      <TextField
        inSheet
        multiline
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        hint={t('report.noteHint')}
        error={excess > 0 ? t('report.tooLong', { count: excess }) : undefined}
        count={t('report.length', { length, limit: NOTE_LIMIT })}
        value={note}
        onChangeText={(text) => editDraft(entry.id, { note: text })}
        onFocusChange={setTyping}
      />
      <Stack row gap={10} style={styles.wrapping}>
        <Button
          kind="outlined"
          label={t('common.cancel')}
          onPress={onClose}
          style={styles.action}
        />
        <Button
          label={t('report.submit')}
          busy={filing.busy}
          onPress={submit}
          style={styles.action}
        />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '45%' },
});
