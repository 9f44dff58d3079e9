import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While there is a handler and the screen is in front, Android's back button runs it and stays. */
export function useAndroidBack(handler: (() => void) | null) {
  useFocusEffect(
    useCallback(() => {
      if (!handler || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        handler();
        return true;
      });
      return () => listener.remove();
    }, [handler]),
  );
}
