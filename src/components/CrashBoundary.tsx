import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Catches render errors. Editor sessions live outside React, so unsaved text is still stored. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashBoundaryState> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <ErrorState onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
