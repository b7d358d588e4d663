import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';

import { ConfirmationHost, ContentBehindSheets } from '../../components';

/** Sheets opened below this component render here, and see only the contexts above it. */
export function SheetHost({ children }: { children: ReactNode }) {
  return (
    <BottomSheetModalProvider>
      <ContentBehindSheets>{children}</ContentBehindSheets>
      <ConfirmationHost />
    </BottomSheetModalProvider>
  );
}
