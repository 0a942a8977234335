/** The field for a note or a comment. It says that the text is public, and counts but never cuts it. */

import { textLength } from '@outage/contract/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './ui';

interface Props extends TextFieldProps {
  value: string;
  limit: number;
}

export function PublicTextField({ limit, error, ...field }: Props): ReactElement {
  const { t } = useTranslation();
  const length = textLength(field.value);
  return (
    <TextField
      inSheet
      multiline
      hint={t('report.noteHint')}
      error={length > limit ? t('report.tooLong', { count: length - limit }) : error}
      count={t('report.length', { length, limit })}
      {...field}
    />
  );
}
