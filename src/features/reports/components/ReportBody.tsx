import type { ReactNode } from 'react';

import { EmptyState, ErrorState, ProgressBar, ScrollBody, SkeletonRows } from '../../../components';
import { useTranslation } from '../../../i18n';
import { REPORT_OPTIONS } from '../catalog';
import type { ReportState } from '../hooks/useReport';
import { ReportList } from './ReportList';
import { ReportNotices } from './ReportSummary';

interface ReportBodyProps {
  state: ReportState;
  onRetry: () => void;
  action?: ReactNode;
}

const CONTENT_STYLE = { paddingTop: 0 };

export function ReportBody({ state, onRetry, action }: ReportBodyProps) {
  const { t } = useTranslation();
  if (state.status === 'ready' && !state.report.emptyMessage)
    return <ReportList report={state.report} action={action} />;
  return (
    <ScrollBody isFullWidth contentStyle={CONTENT_STYLE}>
      {state.status === 'failed' && <ErrorState message={t('reports.loadFailed')} onRetry={onRetry} />}
      {state.status === 'loading' && (
        <>
          <SkeletonRows />
          {state.progress && <ProgressBar {...state.progress} />}
        </>
      )}
      {state.status === 'ready' && (
        <>
          <ReportNotices notices={state.report.notices} range={state.report.range} />
          <EmptyState
            icon={REPORT_OPTIONS[state.report.name].icon}
            tone={state.report.name === 'gst-attention' ? 'success' : 'primary'}
            message={state.report.emptyMessage ?? ''}
          />
        </>
      )}
    </ScrollBody>
  );
}
