import { Component, type ReactNode } from 'react';

import { FailurePage } from './FailurePage';

interface Props {
  onBack?: () => void;
  children: ReactNode;
}

interface State {
  crash?: { error: unknown };
}

/** Keeps a screen that crashes from taking the app with it. */
export class CrashBoundary extends Component<Props, State> {
  state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return (
      <FailurePage
        title="This screen could not be shown"
        error={crash.error}
        onRetry={() => this.setState({ crash: undefined })}
        onBack={this.props.onBack}
      />
    );
  }
}
