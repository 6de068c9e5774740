import type { ListEntry, PlaceFacts } from '@/lib/base/types';
import { t } from '@/locales';

export interface Placemark extends Pick<ListEntry, 'note' | 'tips'> {
  place: Pick<PlaceFacts, 'name' | 'address' | 'lat' | 'lng'>;
}

const NOT_XML = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

const escape = (text: string) =>
  text.replace(NOT_XML, '').replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');

const element = (name: string, text: string | null) => (text ? `<${name}>${escape(text)}</${name}>` : '');

/** Map apps draw a description as HTML once they have read the XML, so it is escaped for both. */
const asHtml = (text: string) =>
  text
    .replace(/&(?=[#\w])/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\n/g, '<br>');

function placemark({ place, note, tips }: Placemark): string {
  const said = tips.map(({ name, message }) => t(message ? 'archive.tip' : 'archive.bareTip', { name, message }));
  const description = asHtml([note, ...said].filter(Boolean).join('\n'));
  const point = place.lat === null ? '' : `<Point><coordinates>${place.lng},${place.lat}</coordinates></Point>`;
  const details = element('name', place.name) + element('address', place.address) + element('description', description);
  return `<Placemark>${details}${point}</Placemark>`;
}

export const kmlFile = (name: string, placemarks: readonly Placemark[]): string =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    `<Document>${element('name', name)}`,
    ...placemarks.map(placemark),
    '</Document>',
    '</kml>\n',
  ].join('\n');
