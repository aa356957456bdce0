import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

/** Disables the iOS back swipe of the enclosing screen while `isLocked`. */
export function useBackSwipeLock(isLocked: boolean): void {
  // Undefined on the error screens, which are outside the navigator.
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (!isLocked || !navigation) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isLocked, navigation]);
}
