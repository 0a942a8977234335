/** The sheet that flags a report's note. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PromptSheet } from '../../components/PromptSheet';
import { SignInSheet } from '../../components/SignInPrompt';
import { WriteButton } from '../../components/WriteButton';
import { useSignedIn } from '../../hooks/useAccount';
import { useFlag } from '../../hooks/useComments';

export function NoteFlag({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const flag = useFlag('reports', id);
  if (!useSignedIn()) return <SignInSheet heading={t('flag.prompt')} text={t('flag.text')} />;
  return (
    <PromptSheet heading={t('flag.noteHeading')} text={t('flag.text')}>
      <WriteButton label={t('flag.action')} write={flag} />
    </PromptSheet>
  );
}
