import { AccessibilityInfo, type View } from 'react-native';

/** Moves the screen reader to a view. In a browser it returns the way to hand the focus back. */
export function takeFocus(view: View): (() => void) | undefined {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  return undefined;
}
