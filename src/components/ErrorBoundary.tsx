import { Component } from 'react';
import type { ReactNode } from 'react';
import { t } from '../services/i18n/en';
import { Message } from './Message';

type State = { failed: boolean };

export class ErrorBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <Message
        icon="alert-circle-outline"
        title={t.crash.title}
        body={t.crash.body}
        actionLabel={t.tryAgain}
        onAction={() => this.setState({ failed: false })}
      />
    );
  }
}
