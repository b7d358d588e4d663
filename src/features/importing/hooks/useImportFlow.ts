import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { confirmAction } from '../../../components';
import { i18n } from '../../../i18n';
import { useServices } from '../../../services';
import { useBooks, useIsHistoryComplete } from '../../session';
import { createImportFlow, type ImportFlow } from '../services/importFlow';

/** Reading and checking stop at once. Saving asks first, because part of the file is already saved. */
export async function requestStop(flow: ImportFlow): Promise<void> {
  const isSaving = () => flow.store.getState().work?.activity === 'saving';
  if (!isSaving()) return flow.stopWork();
  const isConfirmed = await confirmAction({
    title: i18n.t('importing.progress.stopTitle'),
    message: i18n.t('importing.progress.stopMessage'),
    confirmLabel: i18n.t('importing.progress.stopConfirm'),
    cancelLabel: i18n.t('importing.progress.stopCancel'),
  });
  if (isConfirmed && isSaving()) flow.stopWork();
}

export function useImportFlow(): ImportFlow {
  const books = useBooks();
  const { files } = useServices();
  const flow = useMemo(() => createImportFlow(books, files), [books, files]);
  const step = useStore(flow.store, (state) => state.step);
  const isWorking = useStore(flow.store, (state) => state.work !== null);
  const isHistoryComplete = useIsHistoryComplete();

  useEffect(() => flow.attachScreen(), [flow]);

  useEffect(() => {
    if (isHistoryComplete && step.name === 'preview' && step.plan.isWaitingForHistory)
      void flow.checkRows(step.draft);
  }, [flow, isHistoryComplete, step]);

  // Back goes to the previous step instead of leaving the screen.
  usePreventRemove(isWorking || step.name === 'columns' || step.name === 'preview', () => {
    if (isWorking) void requestStop(flow);
    else flow.showStep(step.name === 'preview' ? { name: 'columns', draft: step.draft } : { name: 'start' });
  });

  return flow;
}
