import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

export const documentBytes = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> => new File(uri).bytes();

/** The picker copies each file that it is given into the cache, and would leave it there. */
export function discardPickedCopies(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}
