import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import type { CrashReporter } from '../services/crashReports/CrashReporter';
import { Button } from './Button';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StateView } from './StateView';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
    hideSplashScreen();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <ScrollBody>
          <StateView
            subject="build"
            tone="danger"
            title={i18n.t('general.crash.title')}
            text={i18n.t('general.crash.text')}
          >
            <Button
              label={i18n.t('general.crash.restart')}
              onPress={() => this.setState({ hasError: false })}
            />
          </StateView>
        </ScrollBody>
      </Screen>
    );
  }
}
