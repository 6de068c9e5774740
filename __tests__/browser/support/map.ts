import type { Locator, Page } from '@playwright/test';
import { fillJournal } from '@/dev/browserJournal';
import { LISBON } from '@/dev/journal';
import { openNodeServices } from '@/dev/nodeServices';
import { saveEdits } from '@/lib/db/table';
import { reviewsTable } from '@/lib/db/tables';
import { addToList } from '@/lib/lists/entries';
import { ensureStarterList, STARTER_LIST_ID } from '@/lib/lists/lists';
import { METRES_A_DEGREE } from '@/lib/places/distance';
import { keepPlaces, ownPlace } from '@/lib/places/records';
import { expect } from './app';

/** A spot some metres from the middle of Lisbon. */
export const away = (north: number, east = 0) => ({
  lat: LISBON.lat + north / METRES_A_DEGREE,
  lng: LISBON.lng + east / METRES_A_DEGREE / Math.cos((LISBON.lat * Math.PI) / 180),
});

/** Gives the phone these places: reviewed where there is a verdict, and otherwise in To try. */
export async function givePlaces(page: Page, places) {
  const services = await openNodeServices();
  await services.db.write(async (tx) => {
    await ensureStarterList(tx);
    for (const { name, pin, verdict, tips, ...facts } of places) {
      const place = { ...ownPlace(services.newId(), { name, pin }), ...facts };
      const meal = { dish: 'Clams', note: '', visitedOn: '2026-05-01', published: true, audience: 'private', verdict };
      await keepPlaces(tx, [place]);
      if (verdict)
        await saveEdits(tx, reviewsTable, [
          { ...meal, id: services.newId(), placeId: place.id, createdAt: tx.clock.stamp() },
        ]);
      else await addToList(tx, STARTER_LIST_ID, [{ place, tips }]);
    }
  });
  await fillJournal(page, services);
}

/** Where a pin's tip is, once the map has come to rest. */
export async function tipOf(pin: Locator) {
  await expect(pin).toBeAttached();
  let tip;
  await expect(async () => {
    tip = await pin.evaluate(async (element) => {
      const spots = new Set<string>();
      for (let frame = 0; frame < 8; frame++) {
        await new Promise(requestAnimationFrame);
        const { left, width, bottom } = element.getBoundingClientRect();
        spots.add(JSON.stringify({ x: left + width / 2, y: bottom }));
      }
      return element.isConnected && spots.size === 1 && JSON.parse([...spots][0]);
    });
    expect(tip).toBeTruthy();
  }).toPass({ intervals: [0] });
  return tip;
}

export const apart = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

/** Stops before letting go, so that there is no momentum. */
export async function drag(page: Page, from, right: number, down: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + right, from.y + down, { steps: 12 });
  await page.waitForTimeout(150);
  await page.mouse.move(from.x + right, from.y + down, { steps: 4 });
  await page.mouse.up();
}
