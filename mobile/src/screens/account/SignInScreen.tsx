/** Sign in or create an account, then go back to what the guest was doing. */

import type { Credentials } from '@outage/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubPage } from '../../components/SubPage';
import { Button, Section, Stack, TextLink, TwoWaySwitch, Type } from '../../components/ui';
import { enter, type Entrance } from '../../hooks/useEntrance';
import { useServerForm } from '../../hooks/useServerForm';
import type { StackProps } from '../../navigation/routes';
import { EmailField, PasswordField } from './fields';

const ENTRANCES: Entrance[] = ['signin', 'signup'];

export function SignInScreen({ route, navigation }: StackProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const [entrance, setEntrance] = useState<Entrance>('signin');
  const isNew = entrance === 'signup';
  const { control, submit, busy, focus, clearErrors } = useServerForm<Credentials>({
    defaultValues: { email: '', password: '' },
    refusals: {
      wrong_credentials: ['password', t('account.wrongCredentials')],
      email_taken: ['email', t('account.emailTaken')],
      invalid_request: ['email', t('account.emailInvalid')],
    },
    async send(credentials) {
      const onward = await enter(entrance, credentials, route.params ?? {});
      if (!navigation.isFocused()) return;
      if (onward === 'Plans') navigation.replace('Plans', { reached: 'saved' });
      else if (onward) navigation.replace(onward);
      else navigation.goBack();
    },
  });

  function switchTo(other: Entrance): void {
    setEntrance(other);
    clearErrors();
  }

  return (
    <SubPage
      label={t('account.label')}
      heading={t(`account.${entrance}.heading`)}
      text={t('account.why')}
    >
      <TwoWaySwitch
        label={t('account.entrance')}
        options={ENTRANCES.map((value) => ({ value, label: t(`account.${value}.action`) }))}
        value={entrance}
        onChange={switchTo}
      />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmit={() => focus('password')}
      />
      <PasswordField control={control} name="password" isNew={isNew} onSubmit={submit} />
      {isNew && (
        <Section label={t('about.terms')}>
          <Type variant="small" tone="softInk">
            {`${t('about.termsText')} ${t('account.agree')}`}
          </Type>
        </Section>
      )}
      <Button label={t(`account.${entrance}.action`)} busy={busy} onPress={submit} />
      <Stack row>
        <TextLink
          label={t(isNew ? 'account.privacy' : 'account.forgot')}
          onPress={() => navigation.navigate(isNew ? 'About' : 'ForgotPassword')}
        />
      </Stack>
    </SubPage>
  );
}
