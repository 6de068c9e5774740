import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const outbox = () => new Directory(Paths.cache, 'exports');

/** Builds a zip on disk from the pieces that `fill` writes, and opens the share sheet. Resolves when that closes. */
export async function shareZip(
  name: string,
  fill: (write: (piece: Uint8Array) => void) => Promise<void>,
): Promise<void> {
  const file = new File(outbox(), name);
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    await fill((piece) => handle.writeBytes(piece)).finally(() => handle.close());
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: 'application/zip', UTI: 'public.zip-archive', dialogTitle: name });
}

/** For the next launch or export: on Android the chosen app may still be reading a file after the sheet has closed. */
export function forgetSharedZips(): void {
  const folder = outbox();
  if (folder.exists) folder.delete();
}
