import { useEffect, useState } from 'react';

import type { Progress } from '../../../database/reports';
import { useTranslation } from '../../../i18n';
import { useBooks, useBusiness, useRevision } from '../../session';
import { runTask } from '../../tasks/runTask';
import { buildReport, type ReportParameters } from '../builders';
import type { Report, ReportName } from '../model';
import { createReportContext } from '../reportContext';

export type ReportState =
  { status: 'loading'; progress?: Progress } | { status: 'ready'; report: Report } | { status: 'failed' };

/** Builds the report in the background. After a change to the data, the old one stays until the new one is ready. */
export function useReport(
  name: ReportName,
  parameters: ReportParameters,
): { state: ReportState; retry: () => void } {
  const books = useBooks();
  const business = useBusiness();
  const revision = useRevision();
  const { language } = useTranslation().i18n;
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ requestKey: string; state: ReportState } | null>(null);
  const parametersJson = JSON.stringify(parameters);
  const requestKey = [name, parametersJson, attemptCount].join();

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const setState = (state: ReportState) => signal.aborted || setResult({ requestKey, state });
    const onProgress = (progress: Progress) =>
      setResult((current) =>
        current?.requestKey === requestKey && current.state.status === 'ready'
          ? current
          : { requestKey, state: { status: 'loading', progress } },
      );
    runTask(buildReport(name, createReportContext(books, JSON.parse(parametersJson))), {
      signal,
      onProgress,
    }).then(
      (report) => setState({ status: 'ready', report }),
      () => setState({ status: 'failed' }),
    );
    return () => controller.abort();
  }, [books, name, parametersJson, requestKey, business, revision, language]);

  return {
    state: result?.requestKey === requestKey ? result.state : { status: 'loading' },
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
