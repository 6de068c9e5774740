import type { View } from 'react-native';

/**
 * Keeps a finger on the view from scrolling the page while `isHeld`, and returns the way to stop. On a phone an active
 * gesture does that by itself.
 */
export const suspendTouchScroll: (view: View, isHeld: () => boolean) => () => void = () => () => undefined;
