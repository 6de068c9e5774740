import { fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import DataScreen from '@/app/settings/data';
import { openServices, services } from '@/lib/boot/services';
import { forgetSharedZips, shareZip } from '@/lib/device/shareZip';
import { fillSample, snapshot } from '../archive/sampleJournal';
import { disk, emptyDisk, File, Paths } from './fakes/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./fakes/fileSystem'));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('@/hooks/useLeaveGuard');

const WAIT_OPTIONS = { timeout: 20_000 };
const zipsOnDisk = () => [...disk.keys()].filter((uri) => uri.endsWith('.zip'));

beforeEach(emptyDisk);

test('what goes to the share sheet restores on a new phone', async () => {
  await openServices();
  await fillSample(services());
  const journal = await snapshot(services());
  render(<DataScreen />);
  await screen.findByText('4 photos', {}, WAIT_OPTIONS);
  fireEvent.press(screen.getByRole('button', { name: 'Export data' }));
  await screen.findByRole('button', { name: /^Save again/, disabled: false }, WAIT_OPTIONS);
  const [[shared, { mimeType }]] = shareAsync.mock.calls;
  expect([shared, mimeType]).toEqual([zipsOnDisk()[0], 'application/zip']);
  screen.unmount();

  const zip = disk.get(shared);
  emptyDisk();
  await openServices();
  const chosen = new File(Paths.cache, 'chosen.zip');
  chosen.write(zip);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: chosen.uri, name: chosen.name, size: chosen.size }] });
  render(<DataScreen />);
  await screen.findByText('0 photos', {}, WAIT_OPTIONS);
  fireEvent.press(screen.getByRole('button', { name: 'Restore from an export' }));
  await screen.findByText('Journal restored', {}, WAIT_OPTIONS);
  expect(await snapshot(services())).toEqual(journal);
});

test('a zip that was cut short goes at once, and a shared one at the next launch', async () => {
  await expect(shareZip('a.zip', () => Promise.reject(new Error('Disk full')))).rejects.toThrow('Disk full');
  expect(zipsOnDisk()).toEqual([]);
  await shareZip('b.zip', async (write) => write(Uint8Array.of(1)));
  expect(zipsOnDisk()).toHaveLength(1);
  forgetSharedZips();
  expect(zipsOnDisk()).toEqual([]);
});

test('leaving the screen deletes the document picker cache', async () => {
  await openServices();
  const cachedArchive = new File(Paths.cache, 'DocumentPicker', 'archive.zip');
  cachedArchive.create({ intermediates: true });
  render(<DataScreen />);
  await screen.findByText('0 photos', {}, WAIT_OPTIONS);
  expect(cachedArchive.exists).toBe(true);

  screen.unmount();
  expect(cachedArchive.exists).toBe(false);
});
