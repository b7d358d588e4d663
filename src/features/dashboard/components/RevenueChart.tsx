import { useState } from 'react';
import { LineChart } from 'react-native-chart-kit/v2';

import { AmountText, Badge, Text } from '../../../components';
import { useTranslation } from '../../../i18n';
import { formatDayAndMonth } from '../../../i18n/formatting';
import { formatRange } from '../../dateRange';
import { calculateWeeklyChangePercent, type WeekRevenue } from '../services/dashboardFigures';
import { formatAxisAmount } from '../services/formatAxisAmount';
import { ChartCard, useChartTheme } from './ChartCard';

function ChangeBadge({ percent }: { percent: number }) {
  const { t } = useTranslation();
  if (percent === 0) return <Badge tone="neutral" label={t('dashboard.level')} />;
  return (
    <Badge
      tone={percent > 0 ? 'success' : 'warning'}
      label={t(percent > 0 ? 'dashboard.up' : 'dashboard.down', { percent: Math.abs(percent) })}
    />
  );
}

export function RevenueChart({ title, weeks }: { title: string; weeks: WeekRevenue[] }) {
  const chartTheme = useChartTheme();
  const [selectedIndex, setSelectedIndex] = useState(weeks.length - 1);
  const selected = weeks[selectedIndex];
  const changePercent = calculateWeeklyChangePercent(weeks);

  return (
    <ChartCard
      title={title}
      trailing={changePercent !== null && <ChangeBadge percent={changePercent} />}
      renderChart={(width, height) => (
        <LineChart
          accessibilityLabel={title}
          data={weeks.map((week) => ({
            label: formatDayAndMonth(week.to),
            revenuePaise: week.revenuePaise,
          }))}
          xKey="label"
          yKey="revenuePaise"
          width={width}
          height={height}
          theme={chartTheme}
          area
          showDots={false}
          legend={false}
          tooltip={false}
          labelStrategy="skip"
          yDomain={{ includeZero: true, nice: true }}
          formatYLabel={formatAxisAmount}
          selectedIndex={selectedIndex}
          interaction={{ mode: 'tap', onSelect: (event) => setSelectedIndex(event.index) }}
        />
      )}
      caption={
        selected && (
          <>
            <Text variant="label" color="textSecondary">
              {formatRange(selected)}
            </Text>
            <AmountText variant="labelStrong" paise={selected.revenuePaise} />
          </>
        )
      }
    />
  );
}
