import JSZip from 'jszip';
import type { LatLng } from '@/lib/base/types';
import type { PickedDocument } from '@/lib/device/documents';
import { LISBON } from './journal';
import { inventNote, inventPlaceName } from './journalWords';
import { seededRandom } from './random';

export interface SavedPlace {
  name: string;
  pin?: LatLng;
  note?: string;
}

export const escapeXml = (text: string): string => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);

export const placemarkXml = ({ name, pin, note }: SavedPlace): string => `
    <Placemark>
      <name>${escapeXml(name)}</name>
      ${note ? `<description>${escapeXml(note)}</description>` : ''}
      <styleUrl>#icon-1899-0288D1</styleUrl>
      ${pin ? `<Point><coordinates>\n        ${pin.lng},${pin.lat},0\n      </coordinates></Point>` : ''}
    </Placemark>`;

export const kmlAround = (body: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}\n</Document></kml>`;

/** Laid out as Google My Maps writes it. */
export const kmlOf = (places: readonly SavedPlace[]): string => kmlAround(places.map(placemarkXml).join(''));

export function zipOf(
  files: Record<string, string | Uint8Array>,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
): Promise<Buffer> {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(files)) zip.file(name, Buffer.from(content));
  return zip.generateAsync({ type: 'nodebuffer', compression, compressionOptions: { level: 1 } });
}

export const kmzOf = (places: readonly SavedPlace[]): Promise<Buffer> => zipOf({ 'doc.kml': kmlOf(places) });

/** A file as the document picker hands it over. */
export function picked(name: string, content: string | Uint8Array): PickedDocument {
  const bytes = Buffer.from(content);
  return { name, size: bytes.length, read: async () => bytes };
}

/** All different, scattered over `degrees` around Lisbon. */
export function inventSavedPlaces(count: number, seed: number, degrees = 0.3): Required<SavedPlace>[] {
  const random = seededRandom(seed);
  const near = (middle: number) => Number((middle + (random.next() - 0.5) * degrees).toFixed(7));
  return Array.from({ length: count }, (_, index) => ({
    name: `${inventPlaceName(random)} ${index + 1}`,
    pin: { lat: near(LISBON.lat), lng: near(LISBON.lng) },
    note: inventNote(random),
  }));
}
