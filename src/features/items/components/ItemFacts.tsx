import { Card, DetailRow, Figure, Grid } from '../../../components';
import type { ItemRow } from '../../../database';
import { formatPercent, roundMicroToPaise } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { useIsHistoryComplete, usePermission } from '../../session';
import { formatItemQty, formatItemRate } from '../services/itemText';

export function ItemFacts({ row }: { row: ItemRow }) {
  const { t } = useTranslation();
  const canViewCosts = usePermission('viewBooks');
  const isStockKnown = useIsHistoryComplete();
  const { isWide } = useWindowClass();
  const { item, cost } = row;

  function describeRate(ratePaise: number, isTaxInclusive: boolean) {
    const rate = formatItemRate(item, ratePaise);
    return item.gstRateBps === 0
      ? rate
      : t(isTaxInclusive ? 'items.rateWithGst' : 'items.ratePlusGst', { rate });
  }

  const facts = [
    { label: t('items.fields.saleRate'), value: describeRate(item.saleRatePaise, item.isSaleTaxInclusive) },
    {
      label: t('items.fields.purchaseRate'),
      value: cost?.purchaseRatePaise ? describeRate(cost.purchaseRatePaise, cost.isPurchaseTaxInclusive) : '',
    },
    {
      label: t('items.averageCost'),
      value:
        canViewCosts && isStockKnown && item.tracksStock
          ? formatItemRate(item, roundMicroToPaise(row.avgCostMicro))
          : '',
    },
    { label: t('items.fields.gstRate'), value: formatPercent(item.gstRateBps) },
    {
      label: t('items.fields.reorderLevel'),
      value: item.reorderLevelMilli === null ? '' : formatItemQty(item, item.reorderLevelMilli),
    },
    { label: t('items.fields.hsn'), value: item.hsn },
    { label: t('items.fields.barcode'), value: item.barcode },
  ].filter((fact) => fact.value !== '');

  if (isWide) {
    return (
      <Card>
        <Grid columnCount={4}>
          {facts.map((fact) => (
            <Figure key={fact.label} variant="bodyStrong" {...fact} />
          ))}
        </Grid>
      </Card>
    );
  }
  return (
    <Card>
      {facts.map((fact) => (
        <DetailRow key={fact.label} label={fact.label}>
          {fact.value}
        </DetailRow>
      ))}
    </Card>
  );
}
