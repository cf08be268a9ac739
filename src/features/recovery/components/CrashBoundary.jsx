import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component } from 'react';
import { RecoveryView } from './RecoveryView';

/** Replaces a screen that threw while rendering. The runtime lives outside React and keeps going. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <RecoveryView
        icon={TriangleAlert}
        textKey="crashed"
        onRetry={() => this.setState({ hasCrashed: false })}
      />
    );
  }
}
