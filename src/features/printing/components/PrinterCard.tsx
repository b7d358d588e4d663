import { useState } from 'react';

import {
  Badge,
  Button,
  Card,
  ChipGroup,
  Column,
  Divider,
  FieldFrame,
  IconButton,
  IconTile,
  Notice,
  Row,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { useBusiness } from '../../session';
import { printRows } from '../services/printRows';
import { createTestPageRows } from '../services/receipt/testPageRows';
import { PAPER_WIDTHS_MM, type PaperWidthMm, type SavedPrinter } from '../services/settings';
import { TRANSPORT_STYLES } from './transportStyles';

interface PrinterCardProps {
  printer: SavedPrinter;
  isDefault: boolean;
  onChangeWidth: (widthMm: PaperWidthMm) => void;
  onMakeDefault: () => void;
  onRemove: () => void;
}

export function PrinterCard({
  printer,
  isDefault,
  onChangeWidth,
  onMakeDefault,
  onRemove,
}: PrinterCardProps) {
  const { t } = useTranslation();
  const services = useServices();
  const business = useBusiness();
  const [testResult, setTestResult] = useState<'sent' | 'failed' | null>(null);
  const { icon, tone } = TRANSPORT_STYLES[printer.transport];
  const widthOptions = PAPER_WIDTHS_MM.map((value) => ({ value, label: t(`printing.paperWidths.${value}`) }));

  async function printTestPage() {
    setTestResult(null);
    try {
      await printRows(services, printer, createTestPageRows(business.name, printer));
      setTestResult('sent');
    } catch {
      services.feedback.showToast(t('printing.notFound'));
      setTestResult('failed');
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} tone={tone} />
        <Column fills>
          <Row wraps>
            <Text variant="bodyStrong" numberOfLines={2}>
              {printer.name}
            </Text>
            {isDefault && <Badge label={t('printing.default')} tone="success" />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {`${t(`printing.${printer.transport}.name`)} · ${printer.address}`}
          </Text>
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('printing.remove.label', { name: printer.name })}
          onPress={onRemove}
        />
      </Row>
      <Divider />
      <FieldFrame label={t('printing.paperWidth')}>
        <ChipGroup options={widthOptions} value={printer.widthMm} onChange={onChangeWidth} />
      </FieldFrame>
      <Row>
        <Button
          label={t('printing.test')}
          icon="print-outline"
          variant="secondary"
          isCompact
          fills
          onPress={printTestPage}
        />
        {!isDefault && (
          <Button label={t('printing.makeDefault')} variant="text" isCompact fills onPress={onMakeDefault} />
        )}
      </Row>
      {testResult === 'sent' && <Notice tone="success" message={t('printing.testSent')} />}
      {testResult === 'failed' && <Notice tone="danger" message={t(`printing.${printer.transport}.help`)} />}
    </Card>
  );
}
