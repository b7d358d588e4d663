import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Text } from '../../../components';
import { fonts, spacing, useTheme, useWindowClass } from '../../../theme';

const CHART_HEIGHTS = { phone: 164, tablet: 300 };

export function useChartTheme() {
  const { colors } = useTheme();
  return {
    background: colors.surface,
    plotBackground: colors.surface,
    grid: colors.border,
    axis: colors.border,
    text: colors.text,
    mutedText: colors.textSecondary,
    series: [colors.primary, colors.chartSecondary],
    typography: { fontFamily: fonts.regular, axisLabelSize: 11 },
  };
}

interface ChartCardProps {
  title: string;
  trailing: ReactNode;
  /** The values of the selected period. */
  caption: ReactNode;
  renderChart: (width: number, height: number) => ReactNode;
}

export function ChartCard({ title, trailing, caption, renderChart }: ChartCardProps) {
  const [width, setWidth] = useState(0);
  const height = useWindowClass().isTablet ? CHART_HEIGHTS.tablet : CHART_HEIGHTS.phone;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {trailing}
      </Row>
      <View style={[styles.chart, { height }]} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && renderChart(width, height)}
      </View>
      <Row aria-live="polite" gap="md" wraps justify="space-between">
        {caption}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, flexGrow: 1 },
  chart: { marginHorizontal: -spacing.sm, overflow: 'hidden' },
});
