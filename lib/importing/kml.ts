import type { Pace } from '@/lib/base/pacing';
import { validPin } from '@/lib/map/coordinates';
import { plainText } from './markup';
import { checkCount, hasPin, otherKind, type Placemark, type Reading } from './reading';
import { walkXml, type Element } from './xml';

const ROOTS = ['kml', 'Document', 'Folder', 'Placemark'];

/** "longitude,latitude" and perhaps an altitude. More commas than that are decimal commas, which could be read two ways. */
function positionOf(coordinates: string): Placemark['position'] {
  const parts = coordinates.split(',', 4);
  if (parts.length === 1 && !coordinates.trim()) return 'noPosition';
  if (parts.length > 3 || !parts[0].trim() || !parts[1]?.trim()) return 'badPosition';
  const lng = Number(parts[0]);
  const lat = Number(parts[1]);
  return validPin(lat, lng) ?? (lat === 0 && lng === 0 ? 'noPosition' : 'badPosition');
}

/** Adds every placemark of a KML document to the reading, whatever its namespace and however deep its folder. */
export function readKml(xml: string, reading: Reading, pace: Pace): Promise<void> {
  let placemark: Placemark | null = null;
  let placemarkDepth = 0;
  let placemarkPrefix = '';
  let inPoint = false;
  let inLink = false;

  function open({ name, prefix }: Element, depth: number): boolean {
    if (!placemark) {
      if (depth === 1 && !ROOTS.includes(name)) throw otherKind();
      if (name === 'Placemark') {
        placemark = { name: '', address: '', note: '', position: 'noPosition' };
        placemarkDepth = depth;
        placemarkPrefix = prefix;
      }
      if (name === 'NetworkLink') inLink = true;
      return inLink && name === 'href';
    }
    switch (name) {
      case 'name':
      case 'description':
      case 'address':
        // Some apps add a field of the same name in their own namespace, which must not replace KML's.
        return (
          depth === placemarkDepth + 1 &&
          (prefix === placemarkPrefix || !placemark[name === 'description' ? 'note' : name])
        );
      case 'Point':
        inPoint = true;
        return false;
      case 'coordinates':
        return inPoint && !hasPin(placemark);
      case 'LineString':
      case 'LinearRing':
      case 'Track':
        if (placemark.position === 'noPosition') placemark.position = 'lineOrArea';
    }
    return false;
  }

  function close({ name }: Element, depth: number, text: string | null) {
    if (!placemark) {
      if (text) reading.links.push(text);
      if (name === 'NetworkLink') inLink = false;
    } else if (text !== null) {
      if (name === 'coordinates') placemark.position = positionOf(text);
      else if (name === 'description') placemark.note = plainText(text);
      else placemark[name === 'name' ? 'name' : 'address'] = text.trim();
    } else if (depth === placemarkDepth) {
      if (placemark.position === 'noPosition' && placemark.address) placemark.position = 'addressOnly';
      checkCount(reading.placemarks.push(placemark));
      placemark = null;
    } else if (name === 'Point') inPoint = false;
  }

  return walkXml(xml, { open, close }, pace);
}
