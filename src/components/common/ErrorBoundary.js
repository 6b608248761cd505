import { Component } from 'react';
import Button from './Button.js';
import StateMessage from './StateMessage.js';

/** Replaces a tree that failed to render with a way to try again, and to leave if `onBack` is given. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { onBack, children } = this.props;
    if (!this.state.hasError) return children;

    return (
      <StateMessage
        isAnnounced
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="This screen couldn’t be shown. Your saved work is safe."
        actionLabel="Try again"
        onAction={() => this.setState({ hasError: false })}
      >
        {onBack && <Button label="Go back" variant="secondary" onPress={onBack} />}
      </StateMessage>
    );
  }
}
