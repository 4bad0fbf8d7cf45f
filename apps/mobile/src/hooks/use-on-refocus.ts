import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/** Calls back when the user comes back to this screen from another. */
export function useOnRefocus(callback: () => void): void {
  const navigation = useNavigation();
  const onRefocus = useEffectEvent(callback);
  useEffect(() => {
    let hasLeft = false;
    const stops = [
      navigation.addListener('blur', () => (hasLeft = true)),
      navigation.addListener('focus', () => hasLeft && onRefocus()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}
