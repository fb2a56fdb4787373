import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { messageOf } from '@/ui/toast';

interface State {
  reason: string | null;
}

/** Shows why a screen failed to draw. The library lives outside it, so waiting edits are still saved. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { reason: null };

  static getDerivedStateFromError(error: unknown): State {
    return { reason: messageOf(error) };
  }

  override render(): ReactNode {
    if (this.state.reason === null) return this.props.children;
    return (
      <Notice icon={CircleAlert} title="This screen stopped working" text={this.state.reason}>
        <Button name="Try again" look="primary" onPress={() => this.setState({ reason: null })} />
      </Notice>
    );
  }
}
