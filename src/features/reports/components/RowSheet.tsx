import { Badge, Button, Card, DetailRow, Row, Sheet, Text } from '../../../components';
import type { DateRange } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { formatCell, formatHeading } from '../formatting';
import type { ReportRow } from '../model';
import { openTarget } from '../navigation';
import type { TableLayout } from '../tableLayout';
import { getRowCaption, getRowTitle } from './TableRows';

interface RowSheetProps {
  layout: TableLayout;
  row: ReportRow;
  range: DateRange;
  onClose: () => void;
}

/** Every figure of a row, for a window that cannot show all of its columns. */
export function RowSheet({ layout, row, range, onClose }: RowSheetProps) {
  const { t } = useTranslation();
  const { target, flag } = row;
  const caption = getRowCaption(layout, row);
  const details = layout.details
    .map((column) => ({
      label: formatHeading(column),
      text: formatCell(row.cells[column.index], column.kind),
    }))
    .filter(({ text }) => text !== '');

  return (
    <Sheet title={getRowTitle(layout, row)} onClose={onClose}>
      {(caption !== '' || flag) && (
        <Row wraps>
          {caption !== '' && (
            <Text variant="label" color="textSecondary">
              {caption}
            </Text>
          )}
          {flag && <Badge {...flag} />}
        </Row>
      )}
      <Card>
        {details.map(({ label, text }) => (
          <DetailRow key={label} label={label}>
            {text}
          </DetailRow>
        ))}
      </Card>
      {target && (
        <Button
          variant="secondary"
          label={
            target.kind === 'report' ? t(`reports.names.${target.name}`) : t(`reports.open.${target.kind}`)
          }
          onPress={() => {
            onClose();
            openTarget(target, range);
          }}
        />
      )}
    </Sheet>
  );
}
