import {Component, type ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {EmptyState} from './EmptyState';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<{children: ReactNode}, ErrorBoundaryState> {
  state = {hasFailed: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasFailed: true};
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ScrollView className="bg-background" contentContainerClassName="grow justify-center py-10">
        <EmptyState
          illustration="rainCloud"
          title="Something went wrong"
          message="Sorry, Waywell had a problem. Your profile and saved items are safe."
          action={{label: 'Start again', onPress: () => this.setState({hasFailed: false})}}
        />
      </ScrollView>
    );
  }
}
