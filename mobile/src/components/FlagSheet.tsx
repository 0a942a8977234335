/** The sheet that flags a comment or a report's note. A guest is asked to sign in first. */

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '../hooks/useAccount';
import { useFlag, type Flaggable } from '../hooks/useComments';
import { PromptSheet } from './PromptSheet';
import { SignInSheet } from './SignInPrompt';
import { WriteButton } from './WriteButton';

interface Props {
  kind: Flaggable;
  id: string;
  heading: string;
  /** What else can be done about the text. */
  children?: ReactNode;
}

export function FlagSheet({ kind, id, heading, children }: Props): ReactElement {
  const { t } = useTranslation();
  const flag = useFlag(kind, id);
  if (!useSignedIn()) return <SignInSheet heading={t('flag.prompt')} text={t('flag.text')} />;
  return (
    <PromptSheet heading={heading} text={t('flag.text')}>
      <WriteButton label={t('flag.action')} write={flag} />
      {children}
    </PromptSheet>
  );
}
