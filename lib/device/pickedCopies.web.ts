import type { DocumentPickerAsset } from 'expo-document-picker';

export const documentBytes = async ({ file }: DocumentPickerAsset): Promise<Uint8Array> =>
  new Uint8Array(await new Response(file).arrayBuffer());

export function discardPickedCopies(): void {}
