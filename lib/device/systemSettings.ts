import { Linking, Platform } from 'react-native';

/** Null in a browser, where no page may open its own site settings. */
export const openSystemSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
