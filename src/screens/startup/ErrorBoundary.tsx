import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useText } from '@/i18n/LocaleProvider';

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const t = useText('shell');
  return (
    <Screen>
      <EmptyState
        icon="wrench-outline"
        tone="warning"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}

/** Restarting mounts the screens again. The stores live above this boundary, so the data is untouched. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
