import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';

import { AmountText, Row, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatMonth, formatMonthAndYear } from '../../../i18n/formatting';
import { radius, useTheme } from '../../../theme';
import type { DashboardFigures } from '../services/dashboardFigures';
import { formatAxisAmount } from '../services/formatAxisAmount';
import { ChartCard, useChartTheme } from './ChartCard';

export function TradeChart({
  months,
  showsPurchases,
}: {
  months: DashboardFigures['months'];
  showsPurchases: boolean;
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const chartTheme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const selected = months[selectedIndex];
  const salesSeries = { yKey: 'salesPaise', label: t('dashboard.sales'), color: colors.primary } as const;
  const purchasesSeries = {
    yKey: 'purchasesPaise',
    label: t('dashboard.purchases'),
    color: colors.chartSecondary,
  } as const;
  const series = showsPurchases ? [salesSeries, purchasesSeries] : [salesSeries];

  const legend = series.map(({ yKey, label, color }) => (
    <Row key={yKey} gap="xs">
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Row>
  ));

  return (
    <ChartCard
      title={t('dashboard.lastTwelveMonths')}
      trailing={<Row gap="md">{legend}</Row>}
      renderChart={(width, height) => (
        <BarChart
          accessibilityLabel={t('dashboard.lastTwelveMonths')}
          data={months.map((month) => ({ ...month, label: formatMonth(month.month) }))}
          xKey="label"
          series={series}
          width={width}
          height={height}
          theme={chartTheme}
          yDomain={{ includeZero: true, nice: true }}
          yTickCount={3}
          barRadius={2}
          legend={false}
          tooltip={false}
          formatYLabel={formatAxisAmount}
          interaction={{ mode: 'tap', onSelect: (event) => setSelectedIndex(event.dataIndex) }}
        />
      )}
      caption={
        selected && (
          <>
            <Text variant="label" color="textSecondary">
              {formatMonthAndYear(selected.month)}
            </Text>
            <Row gap="md">
              {series.map(({ yKey, color }) => (
                <Row key={yKey} gap="xs">
                  <View style={[styles.dot, { backgroundColor: color }]} />
                  <AmountText variant="labelStrong" paise={selected[yKey]} />
                </Row>
              ))}
            </Row>
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ dot: { width: 8, height: 8, borderRadius: radius.pill } });
