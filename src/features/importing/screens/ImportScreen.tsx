import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';

import { requirePermission } from '../../session';
import { ColumnsStep } from '../components/ColumnsStep';
import { PreviewStep } from '../components/PreviewStep';
import { ResultStep } from '../components/ResultStep';
import { StartStep } from '../components/StartStep';
import { WorkProgress } from '../components/WorkProgress';
import { useImportFlow } from '../hooks/useImportFlow';
import type { ImportKind } from '../services/fields';

export const ImportScreen = requirePermission('manage', function ImportSteps() {
  const parameters = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(parameters.kind === 'parties' ? 'parties' : 'items');
  const flow = useImportFlow();
  const { step, work, errorMessage } = useStore(flow.store);

  if (work) return <WorkProgress flow={flow} {...work} />;
  switch (step.name) {
    case 'start':
      return <StartStep flow={flow} kind={kind} onChangeKind={setKind} errorMessage={errorMessage} />;
    case 'columns':
      return <ColumnsStep flow={flow} draft={step.draft} errorMessage={errorMessage} />;
    case 'preview':
      return <PreviewStep flow={flow} draft={step.draft} plan={step.plan} errorMessage={errorMessage} />;
    case 'result':
      return <ResultStep flow={flow} draft={step.draft} plan={step.plan} />;
  }
});
