import React from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import shared from '../Styles';
import EmptyState from './EmptyState';
import Page from './Page';

// A class, because React has no hook for catching a render error.
export default class RenderGuard extends React.Component {
  state = {hasFailed: false};

  static getDerivedStateFromError = () => ({hasFailed: true});

  componentDidCatch(error) {
    this.props.onError(error);
  }

  recover = () => this.setState({hasFailed: false});

  render() {
    return this.state.hasFailed ? (
      <SafeAreaView style={shared.fill}>
        <Page>
          <EmptyState
            icon="healing"
            title="This screen ran into a problem"
            text="Filtering carries on, and your rules and History are safe."
            action={{label: 'Back to Home', onPress: this.recover}}
          />
        </Page>
      </SafeAreaView>
    ) : (
      this.props.children
    );
  }
}
