import { createHash } from 'node:crypto';
import type { Digest } from '@/lib/archive/format';
import { packPart } from '@/lib/archive/pack';
import { planExport } from '@/lib/archive/plan';
import { restoreArchives } from '@/lib/archive/restore';
import type { Services } from '@/lib/services';

export interface ZipFile {
  name: string;
  buffer: Buffer;
}

export const nodeDigest: Digest = async (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Export data, under Node. */
export async function exportZips(services: Services, partBytes?: number): Promise<ZipFile[]> {
  const plan = await planExport(services, { partBytes });
  const zips: ZipFile[] = [];
  for (const part of plan.parts) {
    const pieces: Uint8Array[] = [];
    await packPart(services, plan, part, { digest: nodeDigest, write: (piece) => pieces.push(piece) });
    zips.push({ name: part.name, buffer: Buffer.concat(pieces) });
  }
  return zips;
}

/** Restore, under Node. */
export function restoreZips(
  services: Services,
  zips: ZipFile[],
  options?: Partial<Parameters<typeof restoreArchives>[2]>,
) {
  const documents = zips.map(({ name, buffer }) => ({
    name,
    size: buffer.length,
    read: async () => new Uint8Array(buffer),
  }));
  return restoreArchives(services, documents, { digest: nodeDigest, ...options });
}
