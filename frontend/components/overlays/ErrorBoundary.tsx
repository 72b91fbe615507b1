import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { i18n } from '../../locales/i18n';
import { EmptyState } from '../ui/EmptyState';

type ErrorBoundaryState = { hasCrashed: boolean };

/** Replaces a tree that failed to render with a retry screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-background">
        <EmptyState
          icon="bandage"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{ label: i18n.t('common.retry'), onPress: () => this.setState({ hasCrashed: false }) }}
        />
      </View>
    );
  }
}
