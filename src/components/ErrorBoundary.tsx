import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

type State = { hasFailed: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="videocam-off-outline"
          title="The projector jammed"
          message="Something went wrong. Your saved films are safe."
        >
          <Button label="Restart" onPress={() => this.setState({ hasFailed: false })} />
        </EmptyState>
      </ScrollView>
    );
  }
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
