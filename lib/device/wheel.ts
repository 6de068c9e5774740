import type { View } from 'react-native';

/** Zoom levels asked for, and the pointer's place in the view. */
export type WheelListener = (levels: number, left: number, top: number) => void;

/** Gives a view's scrolling to the listener, and returns the way to stop. Phones have no wheel. */
export const takeOverWheel: (view: View, listener: WheelListener) => () => void = () => () => undefined;
