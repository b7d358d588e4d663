import { router, useLocalSearchParams } from 'expo-router';
import pickBy from 'lodash/pickBy';

import { EmptyState, Header, Screen } from '../../../components';
import { useTranslation } from '../../../i18n';
import { parseRange, useDateRange } from '../../dateRange';
import { routes } from '../../routes';
import {
  NotAllowedScreen,
  NotFoundScreen,
  useBusiness,
  useIsHistoryComplete,
  useMember,
  usePermission,
} from '../../session';
import { canOpenReport, isReportApplicable } from '../access';
import { REPORT_OPTIONS } from '../catalog';
import { PartyStatementView } from '../components/PartyStatementView';
import { ReportView } from '../components/ReportView';
import { RestoringReport } from '../components/RestoringReport';
import { REPORT_NAMES, type ReportName } from '../model';

type RouteParameters = Partial<Record<'name' | 'from' | 'to' | 'partyId' | 'sellerId', string>>;

/** A link that repeats a parameter gives an array. */
function useTextParameters(): RouteParameters {
  return pickBy(useLocalSearchParams(), (value) => typeof value === 'string');
}

function NotApplicableScreen({ name }: { name: ReportName }) {
  const { t } = useTranslation();
  const { registration } = useBusiness();
  const canAddGstin = usePermission('manage') && registration === 'unregistered';
  const addGstin = { label: t('reports.addGstin'), onPress: () => router.push(routes.businessProfile) };
  return (
    <Screen header={<Header title={t(`reports.names.${name}`)} />}>
      <EmptyState
        icon={REPORT_OPTIONS[name].icon}
        tone="neutral"
        message={t(
          registration === 'composition' ? 'reports.notFiled.composition' : 'reports.notFiled.unregistered',
        )}
        action={canAddGstin ? addGstin : undefined}
      />
    </Screen>
  );
}

function PermittedReport({ name, parameters }: { name: ReportName; parameters: RouteParameters }) {
  const dateRange = useDateRange(parseRange(parameters) ?? REPORT_OPTIONS[name].initial);
  const isHistoryComplete = useIsHistoryComplete();
  if (!isHistoryComplete) return <RestoringReport name={name} />;
  if (name === 'party-statement')
    return <PartyStatementView dateRange={dateRange} initialPartyId={parameters.partyId} />;
  return <ReportView name={name} dateRange={dateRange} sellerId={parameters.sellerId} />;
}

export function ReportScreen() {
  const parameters = useTextParameters();
  const { role } = useMember();
  const { registration } = useBusiness();
  const name = REPORT_NAMES.find((candidate) => candidate === parameters.name);
  if (!name) return <NotFoundScreen />;
  if (!canOpenReport(role, name)) return <NotAllowedScreen />;
  if (!isReportApplicable(registration, name)) return <NotApplicableScreen name={name} />;
  return <PermittedReport key={JSON.stringify(parameters)} name={name} parameters={parameters} />;
}
