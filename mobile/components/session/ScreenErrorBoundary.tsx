import { useNavigation } from 'expo-router';
import { Component, type ReactElement, type ReactNode } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { navigateToStart } from '../../utils/navigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';

/** The `screenLayout` of every navigator. A render error replaces one screen, and the others keep their state. */
export function wrapInErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

function ScreenErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { crashReporter } = useAdapters();
  return <ErrorBoundary onError={crashReporter.reportError}>{children}</ErrorBoundary>;
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // The failed screen may be the start screen itself, so it is also rendered again.
  function returnToStart(): void {
    navigateToStart();
    onRetry();
  }

  return (
    <Screen title="Cinque" isRoot={!navigation.canGoBack()}>
      <ScrollBody>
        <EmptyState icon="bandage-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button icon="refresh" label={t('common.tryAgain')} onPress={onRetry} />
          <Button variant="secondary" label={t('common.goHome')} onPress={returnToStart} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
