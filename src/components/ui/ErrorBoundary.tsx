import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {Component, type ReactNode} from 'react';
import {View} from 'react-native';

import {i18n} from '@i18n/i18n';

import {MessageCard} from './MessageCard';

/** Replaces a tree that threw while rendering with a way to remount it. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page px-5">
        <MessageCard
          icon={CircleAlert}
          tone="danger"
          title={i18n.t('common.crashTitle')}
          message={i18n.t('common.crashMessage')}
          action={{
            title: i18n.t('common.retry'),
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </View>
    );
  }
}
