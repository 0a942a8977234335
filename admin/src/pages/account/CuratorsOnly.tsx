/** Shows the sign-in page in place of its children until a curator has signed in. */

import { Activity, type ReactElement, type ReactNode } from 'react';
import { useCredentials } from '../../stores/credentials';
import { SignInPage } from './SignInPage';

export function CuratorsOnly({ children }: { children: ReactNode }): ReactElement {
  const { token, email } = useCredentials();
  return (
    <>
      {!token && <SignInPage lapsedEmail={email} />}
      {/* When the server ends a sign-in, the page is only hidden, so that its drafts survive. */}
      {email && <Activity mode={token ? 'visible' : 'hidden'}>{children}</Activity>}
    </>
  );
}
