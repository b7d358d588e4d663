import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Figure, IconTile, Row, Text } from '../../../components';
import type { ItemRow } from '../../../database';
import { useTranslation } from '../../../i18n';
import { spacing, TONES } from '../../../theme';
import { routes } from '../../routes';
import { useStockText } from '../hooks/useStockText';
import { describeItem, formatItemRate } from '../services/itemText';

export function ItemCard({ row, showsValue }: { row: ItemRow; showsValue: boolean }) {
  const { t } = useTranslation();
  const { formatStockQty, formatStockValue, getAlert } = useStockText();
  const { item } = row;
  const alert = getAlert(row);
  return (
    <Card onPress={() => router.push(routes.item(item.id))} style={styles.card}>
      <Row gap="md">
        <IconTile name={item.tracksStock ? 'cube-outline' : 'pricetag-outline'} tone={alert?.tone} />
        <Column fills>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {describeItem(item)}
          </Text>
        </Column>
        {alert && <Badge {...alert} />}
      </Row>
      <Row align="flex-start">
        <Figure label={t('items.fields.saleRate')} value={formatItemRate(item, item.saleRatePaise)} />
        <Figure
          label={t('items.inStock')}
          value={item.tracksStock ? formatStockQty(row) : t('items.notTracked')}
          color={alert ? TONES[alert.tone].foreground : 'text'}
          align={showsValue ? 'left' : 'right'}
        />
        {showsValue && <Figure label={t('items.stockValue')} value={formatStockValue(row)} align="right" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
