import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Handles Android's back button while `isEnabled`. The handler that was
 * enabled last runs first.
 *
 * @param {() => void} onBack
 * @param {boolean} isEnabled
 */
export function useBackHandler(onBack, isEnabled) {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
