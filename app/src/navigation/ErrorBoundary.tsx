import { Component, type ReactNode } from 'react';
import type { CrashReports } from '../device';
import { Button, inBrowser, Screen, Text } from '../ui';

export class ErrorBoundary extends Component<{ crashReports: CrashReports; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override componentDidCatch(error: unknown) {
    this.props.crashReports.record(error);
  }

  // A browser remembers that a script failed to load, and after an upgrade the old scripts are gone.
  private readonly retry = () => (inBrowser ? location.reload() : this.setState({ failed: false }));

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Screen title="Something went wrong" width="form">
        <Text>This screen could not be shown. Saved records, drafts and unsent reports are not affected.</Text>
        <Button label="Try again" kind="primary" onPress={this.retry} />
      </Screen>
    );
  }
}
