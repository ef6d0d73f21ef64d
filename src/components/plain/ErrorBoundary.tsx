import { Component } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useStrings } from '../../contexts/language';
import { Message } from './Message';

type Props = {
  /** Offered in place of another try. */
  onBack?: () => void;
  children: ReactNode;
};
type State = { failed: boolean };

function Crash({ goesBack, onAction }: { goesBack: boolean; onAction(): void }): ReactElement {
  const t = useStrings();
  return (
    <Message
      icon="alert-circle-outline"
      title={t.crash.title}
      body={t.crash.body}
      actionLabel={goesBack ? t.back : t.tryAgain}
      onAction={onAction}
    />
  );
}

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.failed) return children;
    const recover = (): void => {
      onBack?.();
      this.setState({ failed: false });
    };
    return <Crash goesBack={onBack !== undefined} onAction={recover} />;
  }
}
