import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionSheet, Button, Row } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { usePrintReceipt } from '../../printing/hooks/usePrintReceipt';
import { routes } from '../../routes';
import { useBusiness, useQuery } from '../../session';
import { useDocumentDelivery } from '../hooks/useDocumentDelivery';
import { useLogoDataUri } from '../hooks/useLogoDataUri';
import { getDocument } from '../services/model/queries';
import type { DocumentSource } from '../services/model/types';

interface DocumentActionsProps {
  source: DocumentSource;
  /** Prints once on opening, if the user has chosen to print after each sale. */
  isNewSale?: boolean;
}

export function DocumentActions({ source, isNewSale = false }: DocumentActionsProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const document = useQuery(getDocument, source, useBusiness());
  const { hasPrinter, printsAfterSale, isPrinting } = usePrintReceipt();
  const { hasProvisionalCopy, printDocument, openDocument, shareDocument } = useDocumentDelivery(source);
  const [offersPdf, setOffersPdf] = useState(false);
  const hasPrintedOnOpenRef = useRef(false);
  // Starts the download on a new device, because printing and sharing never wait for the logo.
  useLogoDataUri();

  async function printOrOfferPdf() {
    setOffersPdf(!(await printDocument()));
  }

  useEffect(() => {
    if (!isNewSale || !printsAfterSale || hasPrintedOnOpenRef.current) return;
    hasPrintedOnOpenRef.current = true;
    void printOrOfferPdf();
  });

  if (!document) return null;
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;

  return (
    <>
      {hasProvisionalCopy && !document.isProvisional && !document.isCancelled && (
        <Button
          variant="secondary"
          isCompact
          label={t('documents.sendFinal')}
          icon="paper-plane-outline"
          onPress={shareDocument}
        />
      )}
      <Row align="stretch">
        <Button
          {...buttonProps}
          label={t('documents.printThermal')}
          icon={isNarrow ? undefined : 'print-outline'}
          isBusy={isPrinting}
          onPress={printOrOfferPdf}
        />
        <Button
          {...buttonProps}
          label={t('documents.pdf')}
          icon={isNarrow ? undefined : 'document-outline'}
          onPress={openDocument}
        />
        <Button
          {...buttonProps}
          label={t('common.share')}
          icon={isNarrow ? undefined : 'share-social-outline'}
          onPress={shareDocument}
        />
      </Row>
      {offersPdf && (
        <ActionSheet
          title={t('documents.printFallback.title')}
          actions={[
            {
              label: t('documents.printFallback.open'),
              description: t('documents.printFallback.openHint'),
              icon: 'document-outline',
              onPress: openDocument,
            },
            {
              label: t('documents.printFallback.share'),
              description: t('documents.printFallback.shareHint'),
              icon: 'share-social-outline',
              onPress: shareDocument,
            },
            {
              label: t(hasPrinter ? 'documents.printFallback.check' : 'documents.printFallback.setUp'),
              icon: 'print-outline',
              tone: 'neutral',
              onPress: () => router.push(routes.printers),
            },
          ]}
          onClose={() => setOffersPdf(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
