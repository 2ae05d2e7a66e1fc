import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Android reports the keyboard only after it has moved. */
const [SHOW_EVENT, HIDE_EVENT] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** How much of the window's bottom the keyboard covers; 0 while it is closed. */
export function useKeyboardHeight(): number {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState<number | null>(null);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setHeight(null)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  if (height === null) return 0;
  // Android leaves the navigation bar out of the keyboard's height.
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
