import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t('navigation.crash.title')}
        description={t('navigation.crash.description')}
        action={{
          label: t('navigation.crash.restart'),
          icon: RotateCw,
          onPress: onRestart,
        }}
      />
    </Screen>
  );
}

/** Restarting remounts the screens. The runtime, and with it a running shift, is not affected. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  { hasError: boolean }
> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    return this.state.hasError ? (
      <CrashScreen onRestart={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
