import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Header, Screen } from '../../../components';
import { joinDetails } from '../../../domain';
import { useTranslation } from '../../../i18n';
import { spacing } from '../../../theme';
import { DateRangeChips, type DateRangeState } from '../../dateRange';
import { formatPeriod } from '../builders';
import { REPORT_OPTIONS } from '../catalog';
import { useCountedCash } from '../hooks/useCountedCash';
import { useReport } from '../hooks/useReport';
import type { ReportName } from '../model';
import { CountCashButton } from './CountCashButton';
import { ExportButton } from './ExportButton';
import { ReportBody } from './ReportBody';

interface ReportViewProps {
  name: ReportName;
  dateRange: DateRangeState;
  partyId?: string;
  sellerId?: string;
  /** A control for the header, which then names the report's subject. */
  subjectControl?: ReactNode;
}

export function ReportView({ name, dateRange, partyId, sellerId, subjectControl }: ReportViewProps) {
  const { t } = useTranslation();
  const { range } = dateRange;
  const countsCash = name === 'day-close' && range.from === range.to;
  const { countedCashPaise, saveCountedCash } = useCountedCash(countsCash ? range.to : null);
  const parameters = { range, partyId, sellerId, countedCashPaise };
  const { state, retry } = useReport(name, parameters);
  const report = state.status === 'ready' ? state.report : null;
  const subtitle = joinDetails(!subjectControl && report?.subject, formatPeriod(name, range, t));

  return (
    <Screen
      header={
        <Header
          title={t(`reports.names.${name}`)}
          subtitle={subtitle}
          actions={<ExportButton report={report} parameters={parameters} />}
        >
          {subjectControl}
        </Header>
      }
    >
      <View style={styles.controls}>
        <DateRangeChips state={dateRange} presets={REPORT_OPTIONS[name].presets} />
      </View>
      <ReportBody
        state={state}
        onRetry={retry}
        action={
          countsCash && <CountCashButton countedCashPaise={countedCashPaise} onSave={saveCountedCash} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
