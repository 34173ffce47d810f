// Catches a screen that fails to draw, reports it, and lets her carry on.
import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { Signpost } from '../components/Signpost';
import type { CrashReporter } from '../services/device';
import { withoutPersonalData } from '../utils/crash-report';

interface Props {
  crashes: CrashReporter;
  children: ReactNode;
}

export class CrashNet extends Component<Props, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    this.props.crashes.report(withoutPersonalData(error));
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page px-5">
        <Signpost
          icon="construct"
          title={t('common.crashed')}
          text={t('common.crashedHint')}
          action={{
            label: t('common.retry'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </View>
    );
  }
}
