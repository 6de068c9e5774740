import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { PickedPhoto } from './pickedPhoto';

const ADD_ONLY = true;

/** False if the user does not allow it. */
export async function saveToCameraRoll({ uri }: PickedPhoto): Promise<boolean> {
  const { granted } = await requestPermissionsAsync(ADD_ONLY);
  if (granted) await Asset.create(uri);
  return granted;
}
