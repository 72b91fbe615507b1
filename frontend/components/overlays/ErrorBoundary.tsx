import { hideAsync } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../locales/i18n';
import { resetQueryCache } from '../../services/queryPersistence';
import { EmptyState } from '../ui/EmptyState';

type ErrorBoundaryState = { hasCrashed: boolean };

/** Replaces a tree that failed to render with a retry screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  /** A crash in the first render comes before the navigator hides the splash screen. */
  componentDidCatch(): void {
    void hideAsync();
  }

  /** Cached data that caused the crash would cause it again, after a restart too. */
  private retryWithEmptyCache(): void {
    resetQueryCache();
    this.setState({ hasCrashed: false });
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="bandage"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.retryWithEmptyCache() }}
        />
      </View>
    );
  }
}
