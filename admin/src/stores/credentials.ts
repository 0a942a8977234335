/** The curator's sign-in. It lasts as long as the browser tab. */

import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Credentials {
  token: string | null;
  /** Kept when the server ends a sign-in, and cleared when the curator signs out. */
  email: string | null;
}

export const SIGNED_OUT: Credentials = { token: null, email: null };

export const useCredentials = create<Credentials>()(
  persist(() => SIGNED_OUT, { name: 'curator', storage: createJSONStorage(() => sessionStorage) }),
);
