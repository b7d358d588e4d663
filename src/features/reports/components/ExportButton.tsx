import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Button,
  HeaderButton,
  IconTile,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  type SheetAction,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { radius, useWindowClass } from '../../../theme';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { useToday } from '../../session';
import type { ReportParameters } from '../builders';
import { exceedsPdfLimit } from '../export/pdf';
import { getReturnPeriod } from '../gst/gstr1Json';
import { describePdfLimit, useReportExport } from '../hooks/useReportExport';
import { useSharePartyStatement } from '../hooks/useSharePartyStatement';
import type { Report } from '../model';
import { ReportNotices } from './ReportSummary';

interface ExportButtonProps {
  /** Null while the report loads. */
  report: Report | null;
  parameters: ReportParameters;
}

/** The header's Export button and its sheet, which first lists whatever needs attention. */
export function ExportButton({ report, parameters }: ExportButtonProps) {
  const { t } = useTranslation();
  const { isNarrow } = useWindowClass();
  const today = useToday();
  const { exportCsv, preparePdf, exportGstr1Json, progressSheet } = useReportExport();
  const { exportPdf } = useSharePdf();
  const sharePartyStatement = useSharePartyStatement();
  const [isOpen, setIsOpen] = useState(false);
  const [isExporting, setIsExporting] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const { range, partyId } = parameters;
  const fitsPdf = report !== null && !exceedsPdfLimit(report);
  const returnPeriod = getReturnPeriod(range, today);

  function listActions({ name }: Report): SheetAction[] {
    const actions: (SheetAction | false)[] = [
      fitsPdf && {
        label: t('reports.export.pdf'),
        description: t('reports.export.pdfHint'),
        icon: 'document-text-outline',
        tone: 'danger',
        onPress: () => preparePdf(name, parameters).then((pdf) => pdf && exportPdf(pdf)),
      },
      {
        label: t('reports.export.csv'),
        description: t('reports.export.csvHint'),
        icon: 'grid-outline',
        tone: 'success',
        onPress: () => exportCsv(name, parameters),
      },
      name === 'gstr-1' &&
        returnPeriod !== null && {
          label: t('reports.export.json'),
          description: t('reports.export.jsonHint'),
          icon: 'cloud-upload-outline',
          tone: 'accent',
          onPress: () => exportGstr1Json(range, returnPeriod),
        },
      fitsPdf &&
        partyId !== undefined && {
          label: t('reports.export.send'),
          description: t('reports.export.sendHint'),
          icon: 'paper-plane-outline',
          onPress: () => sharePartyStatement(partyId, range),
        },
    ];
    return actions.filter((action) => action !== false);
  }

  async function runAction(action: SheetAction) {
    closeSheet();
    setIsExporting(true);
    await action.onPress();
    setIsExporting(false);
  }

  const buttonProps = {
    icon: 'download-outline',
    label: t('reports.export.button'),
    onPress: () => setIsOpen(true),
  } as const;
  return (
    <>
      {isNarrow && !isExporting ? (
        <HeaderButton {...buttonProps} />
      ) : (
        <Button
          {...buttonProps}
          isCompact
          variant="header"
          isBusy={isExporting}
          isDisabled={!report}
          style={styles.button}
        />
      )}
      {isOpen && report && (
        <Sheet title={t('reports.export.title', { report: report.title })} onClose={closeSheet}>
          <ReportNotices notices={report.notices} range={range} onOpen={closeSheet} />
          {!fitsPdf && <Notice message={describePdfLimit(report)} />}
          {report.name === 'gstr-1' && returnPeriod === null && (
            <Notice message={t('reports.export.jsonNeedsPeriod')} />
          )}
          <RowGroup>
            {listActions(report).map((action) => (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                leading={<IconTile name={action.icon} tone={action.tone} />}
                trailing={null}
                onPress={() => void runAction(action)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
      {progressSheet}
    </>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.pill } });
