import { BackHandler } from 'react-native';

/** Takes over Android's Back, or Escape in a browser, until the returned function is called. */
export function onSystemBack(handle: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
