import { router } from 'expo-router';
import { pickDocuments } from '@/lib/device/documents';
import { setImportFile } from '@/stores/importStore';
import { showError } from '@/stores/promptStore';

/** Resolves to whether a file was chosen. */
export async function pickImportFile(): Promise<boolean> {
  const file = (await pickDocuments().catch(showError))?.at(0);
  if (file) setImportFile(file);
  return file !== undefined;
}

export async function startImport(listId?: string): Promise<void> {
  if (await pickImportFile()) router.push({ pathname: '/import', params: listId ? { list: listId } : {} });
}
