import { Component, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';

type Props = { children: ReactNode };
type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorState
        title="Something went wrong"
        message="Your notes are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
