import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentBytes = ({ uri }: DocumentPickerAsset): Promise<Uint8Array> => new File(uri).bytes();
