import fc from 'fast-check';
import {
  isInView,
  isShortFlight,
  MAX_ZOOM,
  originFor,
  panBy,
  partWay,
  pointAt,
  project,
  unproject,
  worldSize,
  zoomAbout,
} from '@/lib/map/camera';
import { landAlong } from '@/lib/map/land';
import { ringSpans, roundSpan, spanLabel } from '@/lib/map/scale';
import { aroundUser, closeOn, fitCamera, followPin, homeInOn, uncover, WHOLE_WORLD } from '@/lib/map/views';
import { metresBetween } from '@/lib/places/distance';

const size = { width: 390, height: 790 };
const insets = { top: 96, bottom: 180 };
const lisbon = { lat: 38.7139, lng: -9.1394 };
const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const anyPin = fc.record({ lat: between(-85, 85), lng: between(-179, 179) });
const check = (property) => fc.assert(property, { seed: 7 });
const onScreen = (point, camera) => ({
  left: (point.x - camera.x) * worldSize(camera.zoom) + size.width / 2,
  top: (point.y - camera.y) * worldSize(camera.zoom) + size.height / 2,
});

describe('the projection', () => {
  test('puts the Brandenburg Gate on the tile that every map has it on', () => {
    const { x, y } = project({ lat: 52.51628, lng: 13.3777 });
    expect([x, y].map((value) => Math.floor(value * 2 ** 17))).toEqual([70406, 42987]);
  });

  test('goes there and back to within a millimetre, from any copy of the world', () => {
    check(
      fc.property(anyPin, fc.integer({ min: -3, max: 3 }), (pin, copy) => {
        const { x, y } = project(pin);
        expect(metresBetween(pin, unproject({ x: x + copy, y }))).toBeLessThan(0.001);
      }),
    );
  });

  test('keeps the poles, and a drag past them, on the map', () => {
    expect(project({ lat: 90, lng: 0 }).y).toBeCloseTo(0, 9);
    expect(project({ lat: -90, lng: 0 }).y).toBeCloseTo(1, 9);
    expect(unproject(panBy(WHOLE_WORLD, 0, 5000)).lat).toBeCloseTo(85.05, 2);
  });
});

describe('zooming', () => {
  test('keeps the ground under the fingers, all the way through the animation', () => {
    check(
      fc.property(anyPin, between(-3, 6), between(0, 1), (pin, levels, share) => {
        const from = closeOn(pin);
        const fingers = pointAt(from, size, 70, 600);
        const { left, top } = onScreen(fingers, partWay(from, zoomAbout(from, levels, fingers), share));
        expect(left).toBeCloseTo(70, 2);
        expect(top).toBeCloseTo(600, 2);
      }),
    );
  });

  test('a pin stays on its spot at zoom 19, though views are placed in 32-bit floats', () => {
    check(
      fc.property(anyPin, between(-2000, 2000), (pin, drag) => {
        const spot = project(pin);
        const camera = panBy({ ...spot, zoom: MAX_ZOOM }, 33.3, -71.7);
        const origin = originFor(camera, originFor(panBy(camera, drag * 5, drag), WHOLE_WORLD));
        const world = worldSize(MAX_ZOOM);
        const drawn = (axis) =>
          Math.fround((spot[axis] - origin[axis]) * world) + Math.fround((origin[axis] - camera[axis]) * world);
        expect(drawn('x')).toBeCloseTo(33.3, 2);
        expect(drawn('y')).toBeCloseTo(-71.7, 2);
      }),
    );
  });

  test('flies across town, and jumps across the world', () => {
    expect(isShortFlight(closeOn(lisbon), closeOn({ ...lisbon, lat: 38.72 }), size)).toBe(true);
    expect(isShortFlight(closeOn(lisbon), closeOn({ lat: 35.68, lng: 139.69 }), size)).toBe(false);
  });
});

describe('framing', () => {
  test('a fit shows every point, clear of what covers the map', () => {
    const inEurope = fc.record({ lat: between(35, 70), lng: between(-10, 40) }).map(project);
    check(
      fc.property(fc.array(inEurope, { minLength: 1 }), (points) => {
        const camera = fitCamera(points, size, insets, 16);
        for (const { left, top } of points.map((point) => onScreen(point, camera))) {
          expect(
            Math.min(left, size.width - left, top - insets.top, size.height - insets.bottom - top),
          ).toBeGreaterThan(44);
        }
      }),
    );
  });

  test('a fit across the antimeridian goes the short way round', () => {
    const points = [179.99, -179.99].map((lng) => project({ lat: -16.8, lng }));
    const camera = fitCamera(points, size, insets, 16);
    expect(camera.zoom).toBeGreaterThan(13);
    expect(points.every((point) => isInView(point, camera, size, 0))).toBe(true);
  });

  test('around the user, a place 2.9 km off is in view, and one in Porto widens nothing', () => {
    const near = project({ lat: lisbon.lat, lng: lisbon.lng + 0.0334 });
    const camera = aroundUser(lisbon, [near, project({ lat: 41.15, lng: -8.61 })], size, insets);
    expect(isInView(near, camera, size, -40)).toBe(true);
    expect(camera.x).toBeCloseTo(project(lisbon).x, 10);
    expect(camera.zoom).toBeGreaterThan(12);
  });

  test('a pin under the sheet slides out, and one in the clear stays put', () => {
    const camera = closeOn(lisbon);
    const hidden = pointAt(camera, size, 150, 760);
    expect(onScreen(hidden, uncover(hidden, camera, size, insets)).top).toBeLessThan(size.height - insets.bottom);
    expect(uncover(pointAt(camera, size, 150, 300), camera, size, insets)).toEqual(camera);
  });

  test('the pin picker follows a pin that leaves the view, unless the user had looked away', () => {
    const camera = closeOn(lisbon);
    const porto = { lat: 41.15, lng: -8.61 };
    expect(followPin({ ...lisbon, lat: 38.714 }, lisbon, camera, size)).toBe(camera);
    expect(followPin(porto, lisbon, camera, size)).toEqual(closeOn(porto));
    expect(followPin(porto, { ...porto, lat: 41.1501 }, camera, size)).toBe(camera);
    expect(followPin(porto, null, WHOLE_WORLD, size)).toEqual(closeOn(porto));
  });

  test('a tap in the pin picker comes closer only from far out', () => {
    const camera = closeOn(lisbon);
    expect(homeInOn(project(lisbon), WHOLE_WORLD)).toEqual({ ...project(lisbon), zoom: 4 });
    expect(homeInOn(project(lisbon), camera)).toBe(camera);
  });
});

test.each([
  ['Madrid', 40.4, -3.7, true],
  ['Tokyo', 35.7, 139.7, true],
  ['São Paulo', -23.5, -46.6, true],
  ['the Atlantic', 30, -40, false],
  ['the Mediterranean', 35, 18, false],
])('the dotted continents know %s', (_, lat, lng, isLand) => {
  const { x, y } = project({ lat, lng });
  expect(landAlong(y).some(([west, east]) => west < x && x < east)).toBe(isLand);
});

describe('distances on the map', () => {
  test.each([0, 38.7, 69.6])('the scale bar is as long as it says at latitude %d', (lat) => {
    const camera = { ...project({ lat, lng: 10 }), zoom: 14.3 };
    const { metres, length } = roundSpan(lat, camera.zoom, 84);
    expect(String(metres)).toMatch(/^[125]0*$/);
    expect(length).toBeLessThanOrEqual(84);
    expect(metresBetween(unproject(camera), unproject(panBy(camera, length, 0)))).toBeCloseTo(metres, 1);
  });

  test('rings are at round distances, and left out where a circle would lie', () => {
    expect(ringSpans(38.7, 14, 52, 290).map(spanLabel)).toEqual(['2 km', '1 km', '500 m']);
    expect(ringSpans(38.7, 2, 52, 290)).toEqual([]);
  });
});
