import { Component, type ReactNode } from 'react';

import { useTranslation } from '../i18n';
import { Header } from './Header';
import { Screen } from './Screen';
import { ErrorState } from './states';

function FailedScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('common.appName')} />}>
      <ErrorState message={t('common.errorMessage')} onRetry={onRetry} />
    </Screen>
  );
}

/** Replaces a screen that throws while rendering, and leaves the other screens usable. */
class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailedScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

/** The `screenLayout` of a navigator. */
export function renderWithErrorBoundary({ children }: { children: ReactNode }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
