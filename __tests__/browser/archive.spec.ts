import { readFileSync, writeFileSync } from 'node:fs';
import { exportZips, restoreZips } from '@/dev/archives';
import { chooseFiles, fillJournal } from '@/dev/browserJournal';
import { openNodeServices } from '@/dev/nodeServices';
import { fillSample, snapshot } from '../archive/sampleJournal';
import { button, expect, expectAccessible, sheet, tap, test, text } from './support/app';

async function exportTo(page, path) {
  await page.goto('/profile');
  // The statistics shift the rows below them when they load.
  await expect(text(page, 'Month by month')).toBeVisible();
  await tap(page, /^Export data/);
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export data')]);
  expect(download.suggestedFilename()).toMatch(/^dishmanac-\d{4}-\d\d-\d\d\.zip$/);
  await download.saveAs(path);
  return path;
}

test('export, erase and restore gives the same journal, with photos equal byte for byte', async ({ page }, info) => {
  const original = await openNodeServices();
  await fillSample(original);
  await fillJournal(page, original);
  const first = await exportTo(page, info.outputPath('first.zip'));
  await expect(button(page, /^Save again/)).toBeEnabled();
  await expectAccessible(page);

  await tap(page, 'Back');
  await tap(page, /^Erase this phone/);
  await tap(sheet(page), 'Erase everything');
  await expect(text(page, 'Dishmanac is empty on this phone')).toBeVisible();
  await tap(page, /^Export data/);
  await expect(text(page, '0 photos')).toBeVisible();

  await chooseFiles(page, 'Restore from an export', [first]);
  await expect(text(page, /^Added 3 meals, 4 photos/)).toBeVisible();
  await expectAccessible(page);

  const second = await exportTo(page, info.outputPath('second.zip'));
  const copy = await openNodeServices();
  await restoreZips(copy, [{ name: 'second.zip', buffer: readFileSync(second) }]);
  // Each phone makes its own untouched starter list.
  const comparable = ({ lists, ...rest }) => ({
    ...rest,
    lists: lists.map((list) => ({ ...list, deviceId: list.updatedAt && list.deviceId })),
  });
  expect(comparable(await snapshot(copy))).toEqual(comparable(await snapshot(original)));
});

test('a damaged archive is refused by name, with the cause', async ({ page }, info) => {
  const services = await openNodeServices();
  await fillSample(services);
  const [{ buffer }] = await exportZips(services);
  writeFileSync(info.outputPath('cut.zip'), buffer.subarray(0, 5000));
  await page.goto('/settings/data');
  await chooseFiles(page, 'Restore from an export', [info.outputPath('cut.zip')]);
  await expect(sheet(page)).toContainText('cut.zip is damaged');
  await tap(sheet(page), 'OK');
  await expect(text(page, '0 meals')).toBeVisible();
});
