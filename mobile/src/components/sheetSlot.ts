/** Lets anything inside a Page open that page's one sheet. */

import { createContext, use, type ReactNode } from 'react';

export const SheetSlot = createContext<((sheet: ReactNode) => void) | null>(null);

export function useSheet(): { open: (sheet: ReactNode) => void; close: () => void } {
  const open = use(SheetSlot);
  if (!open) throw new Error('useSheet needs a Page above it');
  return { open, close: () => open(null) };
}
