import { useCallback, useState } from 'react';

import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import type { PrintableDocument } from '../../documents/services/model/types';
import { printRows } from '../services/printRows';
import { createDocumentRows } from '../services/receipt/documentRows';
import { getDefaultPrinter } from '../services/settings';
import { usePrinterStore } from '../services/store';

export function usePrintReceipt() {
  const services = useServices();
  const { settings, store } = usePrinterStore();
  const [jobCount, setJobCount] = useState(0);

  /** Prints on the default printer. On any failure it shows a toast and resolves with false. */
  const printReceipt = useCallback(
    async (document: PrintableDocument, logoDataUri: string | null): Promise<boolean> => {
      setJobCount((count) => count + 1);
      try {
        const printer = getDefaultPrinter(await store.getSettings());
        if (!printer) throw new Error('No printer is saved');
        await printRows(services, printer, createDocumentRows(document, logoDataUri));
        return true;
      } catch {
        services.feedback.showToast(i18n.t('printing.notFound'));
        return false;
      } finally {
        setJobCount((count) => count - 1);
      }
    },
    [services, store],
  );

  const hasPrinter = settings !== null && settings.printers.length > 0;
  return {
    printReceipt,
    isPrinting: jobCount > 0,
    hasPrinter,
    /** False until the settings have been read. */
    printsAfterSale: hasPrinter && settings.printsAfterSale,
  };
}
