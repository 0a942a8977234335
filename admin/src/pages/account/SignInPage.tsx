/** A curator's sign-in. */

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Field } from '../../components/Field';
import { Form } from '../../components/Form';
import { Outcome } from '../../components/Notices';
import { Page } from '../../components/Page';
import { signIn } from '../../services/account';

export function SignInPage({ lapsedEmail }: { lapsedEmail: string | null }): ReactElement {
  const form = useForm({ defaultValues: { email: lapsedEmail ?? '', password: '' } });
  return (
    <main className="doorway">
      <Page area="Back office" title="Sign in" intro="For the curators of Outage Checker.">
        <Outcome message={!!lapsedEmail && 'Your sign-in has ended. Sign in again to carry on.'} />
        <Form form={form} onSubmit={signIn} submitLabel="Sign in">
          <Field name="email" label="Email" type="email" autoComplete="username" />
          <Field
            name="password"
            label="Password"
            type="password"
            autoComplete="current-password"
            hint="Forgotten it? Ask the operator to run add-curator for a new link."
          />
        </Form>
      </Page>
    </main>
  );
}
