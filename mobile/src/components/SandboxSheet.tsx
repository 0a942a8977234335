/** Shows the question that the local push or billing version puts to a tester. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SandboxQuestion } from '../hooks/useSandboxQuestion';
import { PromptSheet } from './PromptSheet';
import { Button } from './ui';

const KINDS = { allow: 'main', deny: 'outlined', end: 'danger' } as const;

export function SandboxSheet({ topic, answers, answer }: SandboxQuestion): ReactElement {
  const { t } = useTranslation();
  return (
    <PromptSheet
      heading={t(`sandbox.${topic}.heading`)}
      text={t(`sandbox.${topic}.text`)}
      onCancel={() => answer(null)}
    >
      {answers.map((choice) => (
        <Button
          key={choice}
          kind={KINDS[choice]}
          label={t(`sandbox.answers.${choice}`)}
          onPress={() => answer(choice)}
        />
      ))}
    </PromptSheet>
  );
}
