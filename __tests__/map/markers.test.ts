import fc from 'fast-check';
import { inventSavedPlaces } from '@/dev/savedPlaces';
import { MAX_ZOOM, project, worldSize } from '@/lib/map/camera';
import { areAtOneSpot, clusterIndex, clusterPoints } from '@/lib/map/clusters';
import { DISC_SIZE, LABEL, PIN } from '@/lib/map/labels';
import { markersInView } from '@/lib/map/markers';
import { intoCluster } from '@/lib/map/views';
import { shortCount } from '@/lib/map/wording';

const size = { width: 390, height: 790 };
const pinsAround = (count, seed, degrees) =>
  inventSavedPlaces(count, seed, degrees).map(({ name, pin }) => ({ name, ...project(pin) }));
const at = (lat, lng, name = 'Tasca') => ({ name, ...project({ lat, lng }) });
const anyZoom = fc.integer({ min: 1000, max: 1900 }).map((zoom) => zoom / 100);

test('every place is in exactly one cluster, at every zoom', () => {
  const pins = pinsAround(800, 1, 0.2);
  for (let level = 0; level <= MAX_ZOOM; level += 0.5) {
    const members = clusterPoints(pins, level).flatMap((cluster) => cluster.members);
    expect([members.length, new Set(members).size]).toEqual([800, 800]);
  }
});

test('no pin, cluster or label overlaps another', () => {
  let labels = 0;
  fc.assert(
    fc.property(fc.nat(), anyZoom, (seed, zoom) => {
      const pins = pinsAround(150, seed, 1000 / 2 ** zoom);
      const boxes = markersInView(clusterIndex(pins), { ...pins[0], zoom }, size).flatMap((marker) => {
        const [x, y] = [marker.x * worldSize(zoom), marker.y * worldSize(zoom)];
        const box = (width, top, bottom) => ({
          left: x - width / 2,
          right: x + width / 2,
          top: y + top,
          bottom: y + bottom,
        });
        if (marker.members.length > 1) return [box(DISC_SIZE, -DISC_SIZE / 2, DISC_SIZE / 2)];
        if (marker.labelWidth === 0) return [box(PIN.width, -PIN.height, 0)];
        labels++;
        return [box(PIN.width, -PIN.height, 0), box(marker.labelWidth, 0.5, LABEL.height)];
      });
      const overlap = (a, b) => a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
      expect(boxes.filter((a) => boxes.some((b) => overlap(a, b)))).toEqual([]);
    }),
    { seed: 3 },
  );
  expect(labels).toBeGreaterThan(300);
});

test('panning regroups nothing', () => {
  const pins = pinsAround(2000, 2, 0.2);
  const camera = { ...pins[0], zoom: 13 };
  const groups = (view) => markersInView(clusterIndex(pins), view, size);
  const later = new Map(
    groups({ ...camera, x: camera.x + 90 / worldSize(13) }).map(({ members }) => [members[0], members.length]),
  );
  const shown = groups(camera).filter(({ offScreen }) => !offScreen);
  expect(shown.length).toBeGreaterThan(10);
  expect(shown.map(({ members }) => later.get(members[0]))).toEqual(shown.map(({ members }) => members.length));
});

test('opening a cluster again and again ends at one pin or at one spot', () => {
  const pins = pinsAround(3000, 4, 0.02);
  const clustersAt = clusterIndex(pins);
  let camera = { ...pins[0], zoom: 3 };
  let members = pins;
  for (let taps = 0; !areAtOneSpot(members); taps++) {
    expect(taps).toBeLessThan(6);
    camera = intoCluster(members, camera, size, { top: 96, bottom: 0 });
    const largest = markersInView(clustersAt, camera, size).sort((a, b) => b.members.length - a.members.length)[0];
    expect(largest.members.length).toBeLessThan(members.length);
    members = largest.members;
  }
});

test('stalls in one hall are at one spot, and places across the street are not', () => {
  expect(areAtOneSpot([at(38.707, -9.146), at(38.707, -9.146), at(38.70701, -9.14601)])).toBe(true);
  expect(areAtOneSpot([at(38.707, -9.146), at(38.7072, -9.146)])).toBe(false);
});

describe('at the antimeridian', () => {
  const pins = [at(-16.8, 179.999, 'West'), at(-16.8, -179.999, 'East')];

  test('neighbours on either side are drawn side by side', () => {
    const [west, east] = markersInView(clusterIndex(pins), { ...pins[0], zoom: 16 }, size);
    expect((east.x - west.x) * worldSize(16)).toBeCloseTo(93.2, 0);
    expect(east.offScreen).toBe(false);
  });

  test('and make one cluster from further out', () => {
    expect(clusterPoints([...pins, at(-16.8, 180)], 10)).toHaveLength(1);
  });
});

test('a large count fits its disc, and never rounds up', () => {
  expect([2, 999, 1000, 1299, 9999, 34_900].map(shortCount)).toEqual(['2', '999', '1k', '1.2k', '9.9k', '34k']);
});
