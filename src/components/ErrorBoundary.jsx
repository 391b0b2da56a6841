import {Component} from 'react';
import {View} from 'react-native';
import {createThemedStyles} from '../context/ThemeContext.jsx';
import {EmptyState} from './EmptyState.jsx';

function CrashScreen({onRetry}) {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="warning-outline"
        title="Something went wrong"
        message="Your TV keeps playing, and your saved data is safe."
        actions={[{label: 'Try again', icon: 'refresh', onPress: onRetry}]}
      />
    </View>
  );
}

/** Replaces a subtree that threw while rendering with a retry screen. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createThemedStyles(colors => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
