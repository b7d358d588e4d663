import { router } from 'expo-router';

import { Button, Card, DetailRow, EmptyState, Header, Notice, Screen, ScrollBody } from '../../../components';
import { useTranslation } from '../../../i18n';
import { routes } from '../../routes';
import type { ImportDraft, ImportFlow } from '../services/importFlow';
import { countRowsToSave } from '../services/plan';
import type { ImportPlan } from '../services/types';
import { OpeningTotals } from './OpeningTotals';

const SAVED_STATUSES = ['new', 'updated', 'unchanged'] as const;

interface ResultStepProps {
  flow: ImportFlow;
  draft: ImportDraft;
  plan: ImportPlan;
}

export function ResultStep({ flow, draft, plan }: ResultStepProps) {
  const { t } = useTranslation();
  const { kind, counts } = plan;
  const listRoute =
    kind === 'items' ? routes.items() : routes.parties({ type: draft.settings.defaultPartyType });

  return (
    <Screen
      header={<Header title={t('importing.title')} subtitle={draft.file.name} />}
      footer={
        <>
          <Button label={t(`importing.${kind}.view`)} onPress={() => router.dismissTo(listRoute)} />
          <Button
            label={t('importing.anotherFile')}
            variant="text"
            isCompact
            onPress={() => flow.showStep({ name: 'start' })}
          />
        </>
      }
    >
      <ScrollBody>
        <EmptyState
          icon="checkmark-circle"
          tone="success"
          title={t(`importing.${kind}.imported`, { count: countRowsToSave(plan) })}
          message={t('importing.result.message')}
        />
        <Card>
          {SAVED_STATUSES.filter((status) => counts[status] > 0).map((status) => (
            <DetailRow key={status} label={t(`importing.statuses.${status}`)}>
              {String(counts[status])}
            </DetailRow>
          ))}
          <OpeningTotals totals={plan.openingTotals} />
        </Card>
        {counts.invalid > 0 && (
          <>
            <Notice tone="warning" message={t('importing.preview.invalid', { count: counts.invalid })} />
            <Button
              label={t('importing.result.showProblems')}
              variant="secondary"
              onPress={() => flow.checkRows(draft)}
            />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
