import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '@/components';
import { useServices } from '@/services';

/** Replaces its children after a render error. React has no hook for this. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onReload={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({ onReload }: { onReload(): void }): ReactElement {
  const { t } = useTranslation('app');
  const { queryClient } = useServices();

  function reloadApp(): void {
    // A cached response may be the cause, and would otherwise fail again at every launch.
    queryClient.removeQueries();
    onReload();
  }

  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: reloadApp }}
      />
    </Screen>
  );
}
