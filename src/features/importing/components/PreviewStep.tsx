import { useMemo, useState } from 'react';

import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from '../../../components';
import { useTranslation } from '../../../i18n';
import { useWindowClass } from '../../../theme';
import { confirmDeviceDate, useBooks } from '../../session';
import type { ImportDraft, ImportFlow } from '../services/importFlow';
import { shortenText } from '../services/messages';
import { countRowsToSave, hasOpenings } from '../services/plan';
import type { ImportPlan, RowStatus } from '../services/types';
import { OpeningTotals } from './OpeningTotals';
import { PlannedRowView } from './PlannedRowView';
import { StatusTabs } from './StatusTabs';

const STATUSES_BY_PRIORITY: RowStatus[] = ['invalid', 'updated', 'new', 'unchanged'];

interface PreviewStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  plan: ImportPlan;
  errorMessage: string | null;
}

function PlanSummary({
  draft,
  plan,
  status,
}: Pick<PreviewStepProps, 'draft' | 'plan'> & { status: RowStatus }) {
  const { t } = useTranslation();
  const { skippedRowNumbers } = draft.table;
  if (status === 'invalid') {
    return (
      plan.counts.invalid > 0 && (
        <Notice tone="warning" message={t('importing.preview.invalid', { count: plan.counts.invalid })} />
      )
    );
  }
  return (
    <>
      {Object.values(plan.openingTotals).some(Boolean) && (
        <Card>
          <OpeningTotals totals={plan.openingTotals} />
        </Card>
      )}
      {plan.skippedOpeningCount > 0 && (
        <Notice message={t(`importing.${plan.kind}.openingSkipped`, { count: plan.skippedOpeningCount })} />
      )}
      {skippedRowNumbers.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('importing.preview.skippedRows', { rowNumbers: shortenText(skippedRowNumbers.join(', ')) })}
        </Text>
      )}
    </>
  );
}

export function PreviewStep({ flow, draft, plan, errorMessage }: PreviewStepProps) {
  const { t } = useTranslation();
  const { isWide } = useWindowClass();
  const ButtonGroup = isWide ? Row : Column;
  const books = useBooks();
  const [status, setStatus] = useState(STATUSES_BY_PRIORITY.find((value) => plan.counts[value] > 0) ?? 'new');
  const rows = useMemo(() => plan.rows.filter((row) => row.status === status), [plan, status]);
  const count = countRowsToSave(plan);

  async function confirmImport() {
    if (!hasOpenings(plan) || (await confirmDeviceDate(books))) await flow.saveRows(draft, plan);
  }

  return (
    <Screen
      header={
        <Header title={t('importing.preview.title')} subtitle={t('importing.step', { number: 3 })}>
          <StatusTabs counts={plan.counts} value={status} onChange={setStatus} />
        </Header>
      }
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          {plan.isWaitingForHistory && (
            <Notice icon="time" message={t('importing.preview.waitingForHistory')} />
          )}
          <ButtonGroup gap="sm">
            <Button
              fills={isWide}
              label={
                count > 0
                  ? t(`importing.${plan.kind}.import`, { count })
                  : t('importing.preview.nothingToImport')
              }
              isDisabled={count === 0 || plan.isWaitingForHistory}
              onPress={confirmImport}
            />
            <Button
              label={t('importing.preview.changeColumns')}
              variant="text"
              isCompact
              fills={isWide}
              onPress={() => flow.showStep({ name: 'columns', draft })}
            />
          </ButtonGroup>
        </>
      }
    >
      <PagedList
        key={status}
        rows={rows}
        getKey={(row) => String(row.rowNumber)}
        renderRow={(row) => <PlannedRowView row={row} draft={draft} />}
        header={<PlanSummary draft={draft} plan={plan} status={status} />}
        empty={
          <EmptyState
            icon={status === 'invalid' ? 'checkmark-circle-outline' : 'list-outline'}
            tone={status === 'invalid' ? 'success' : 'neutral'}
            message={t(`importing.preview.empty.${status}`)}
          />
        }
      />
    </Screen>
  );
}
