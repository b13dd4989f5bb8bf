import React from 'react';
import BrandPage from './BrandPage';
import Button from './Button';

/** Keeps nothing of the error, whose message could quote a secret. */
class ErrorBoundary extends React.Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <BrandPage
        title="Something went wrong"
        message="Everything you saved is safe."
      >
        <Button
          variant="onHeader"
          icon="refresh"
          title="Restart"
          onPress={() => this.setState({ hasError: false })}
        />
      </BrandPage>
    );
  }
}

export default ErrorBoundary;
