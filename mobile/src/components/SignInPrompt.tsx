/** Asks a guest to sign in: in a sheet, or in place of a screen's content. */

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Errand } from '../navigation/routes';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { PromptSheet, type PromptProps } from './PromptSheet';
import { useSheet } from './sheetSlot';
import { Button, EmptyState } from './ui';

function SignInButton({ errand }: { errand?: Errand }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sheet = useSheet();
  return (
    <Button
      label={t('account.signin.action')}
      onPress={() => {
        sheet.close();
        navigation.navigate('SignIn', errand);
      }}
    />
  );
}

export function SignInSheet(props: PromptProps & { errand?: Errand }): ReactElement {
  const { errand, children, ...prompt } = props;
  return (
    <PromptSheet {...prompt}>
      <SignInButton errand={errand} />
      {children}
    </PromptSheet>
  );
}

export function SignInInvite({ heading, text }: { heading?: string; text: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState heading={heading ?? t('account.needed')} text={text}>
      <SignInButton />
    </EmptyState>
  );
}
