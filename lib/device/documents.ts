import { getDocumentAsync } from 'expo-document-picker';
import { discardPickedCopies, documentBytes } from './pickedCopies';

export interface PickedDocument {
  name: string;
  /** In bytes, known before anything is read. Zero where the system does not say. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** Empty if the user backs out. Any file can be chosen, since phones disagree on the types of KMZ and zip files. */
export async function pickDocuments({ multiple = false } = {}): Promise<PickedDocument[]> {
  discardPickedCopies();
  const { assets } = await getDocumentAsync({ multiple, base64: false });
  return (assets ?? []).map((asset) => ({ name: asset.name, size: asset.size ?? 0, read: () => documentBytes(asset) }));
}
