import { Column, ListRow, Text } from '../../../components';
import { formatPercent, formatRupees, joinDetails } from '../../../domain';
import { i18n, useTranslation } from '../../../i18n';
import { getBalanceSide } from '../../accounts/services/balances';
import { formatItemQty, formatItemRate } from '../../items/services/itemText';
import type { ImportDraft } from '../services/importFlow';
import { describeProblem, shortenText } from '../services/messages';
import type { PlannedRow, RowChange } from '../services/types';

/** `figure` and its `caption` are rendered at the right of the row. */
function summarizeChange({ subject, opening }: RowChange) {
  if ('party' in subject) {
    const { party } = subject;
    const signedPaise = opening && 'party' in opening ? opening.signedPaise : 0;
    return {
      record: party,
      facts: [i18n.t(`common.partyTypes.${party.type}`), party.phone],
      figure: signedPaise === 0 ? '' : formatRupees(Math.abs(signedPaise)),
      caption: signedPaise === 0 ? '' : i18n.t(`parties.balance.${getBalanceSide(signedPaise)}`),
    };
  }
  const { item, previous } = subject;
  const qty = opening && 'stock' in opening && formatItemQty(item, opening.stock.qtyMilli);
  const taxCaption = item.isSaleTaxInclusive ? i18n.t('importing.preview.includesGst') : '';
  return {
    record: item,
    facts: [`GST ${formatPercent(item.gstRateBps)}`, qty && i18n.t('importing.preview.openingQty', { qty })],
    figure: formatItemRate(item, item.saleRatePaise),
    caption:
      previous && previous.saleRatePaise !== item.saleRatePaise
        ? i18n.t('importing.preview.previous', { value: formatRupees(previous.saleRatePaise) })
        : taxCaption,
  };
}

function ValidRow({ rowNumber, change }: { rowNumber: number; change: RowChange }) {
  const { t } = useTranslation();
  const { record, facts, figure, caption } = summarizeChange(change);
  const details = [
    t('importing.preview.row', { rowNumber }),
    ...facts,
    record.deleted && t('importing.preview.archived'),
  ];
  const changedLabels = change.changedFields.map((field) =>
    field === 'name'
      ? `${t('importing.fields.name')} (${t('importing.preview.previous', { value: change.subject.previous?.name })})`
      : t(`importing.fields.${field}`),
  );
  return (
    <ListRow
      title={record.name}
      subtitle={
        <>
          <Text variant="caption" color="textSecondary">
            {joinDetails(...details)}
          </Text>
          {changedLabels.length > 0 && (
            <Text variant="captionStrong" color="primaryText">
              {t('importing.preview.changes', { fields: changedLabels.join(', ') })}
            </Text>
          )}
        </>
      }
      trailing={
        figure !== '' && (
          <Column align="flex-end">
            <Text variant="bodyStrong">{figure}</Text>
            {caption !== '' && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
          </Column>
        )
      }
    />
  );
}

function InvalidRow({ row: { rowNumber, name, problems }, draft }: { row: PlannedRow; draft: ImportDraft }) {
  const { t } = useTranslation();
  const descriptions = problems.map((problem) =>
    describeProblem(problem, draft.table, draft.settings.mapping),
  );
  return (
    <ListRow
      title={
        name
          ? t('importing.preview.namedRow', { rowNumber, name: shortenText(name) })
          : t('importing.preview.row', { rowNumber })
      }
      subtitle={
        <Column gap="sm">
          {descriptions.map(({ location, cause }, index) => (
            <Column key={index}>
              {location !== '' && (
                <Text variant="label" color="textSecondary">
                  {location}
                </Text>
              )}
              <Text variant="label" color="danger">
                {cause}
              </Text>
            </Column>
          ))}
        </Column>
      }
    />
  );
}

export function PlannedRowView({ row, draft }: { row: PlannedRow; draft: ImportDraft }) {
  return row.change ? (
    <ValidRow rowNumber={row.rowNumber} change={row.change} />
  ) : (
    <InvalidRow row={row} draft={draft} />
  );
}
