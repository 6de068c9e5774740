import { download } from './download';
import type { PickedPhoto } from './pickedPhoto';

export async function saveToCameraRoll({ uri, name }: PickedPhoto): Promise<boolean> {
  download(await (await fetch(uri)).blob(), name);
  return true;
}
