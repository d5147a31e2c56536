// The file system is expo-file-system's own in-memory mock.
import ImageResizer from '@bam.tech/react-native-image-resizer';
import { limits } from '@huacal/contract';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';
import { camera } from '../../platform/camera';
import { files } from '../../platform/files';

jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'photo-id' }));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('../../platform/permissions', () => ({}));

function createCacheFile(...path) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  return file;
}

const listFileNames = (directories = [Paths.cache, Paths.document]) =>
  directories
    .flatMap(directory => directory.list())
    .flatMap(entry => (entry instanceof Directory ? listFileNames([entry]) : entry.name));

const mockResizedSize = size =>
  ImageResizer.createResizedImage.mockImplementationOnce(async () => ({
    uri: createCacheFile(`resized-${size}.jpg`).uri,
    size,
  }));

beforeEach(() => {
  jest.clearAllMocks();
  [...Paths.cache.list(), ...Paths.document.list()].forEach(entry => entry.delete());
  launchImageLibrary.mockImplementation(async () => ({
    assets: [{ uri: createCacheFile('picked.jpg').uri }],
  }));
});

test('picking a photo leaves only the resized copy', async () => {
  mockResizedSize(1_000);
  expect(await camera.pick('gallery')).toMatchObject({ file: { name: 'photo-id.jpg' } });
  expect(listFileNames()).toEqual(['photo-id.jpg']);
});

test('a photo over the byte limit is resized again with a shorter edge', async () => {
  mockResizedSize(limits.photo.bytes + 1);
  mockResizedSize(limits.photo.bytes);
  await camera.pick('gallery');
  const maxEdges = ImageResizer.createResizedImage.mock.calls.map(([, maxEdge]) => maxEdge);
  expect(maxEdges).toEqual([1600, 1280]);
});

test("a failed resize deletes the picker's copy", async () => {
  ImageResizer.createResizedImage.mockRejectedValueOnce(new Error('Unsupported image format'));
  expect(await camera.pick('gallery')).toEqual({ status: 'failed' });
  expect(listFileNames()).toEqual([]);
});

test('discardAll deletes photos, exports and imported spreadsheets', async () => {
  mockResizedSize(1_000);
  await camera.pick('gallery');
  await files.shareFile({ name: 'menu.csv', mimeType: 'text/csv', text: 'Tacos,68' });
  createCacheFile('DocumentPicker', 'precios.xlsx');
  expect(listFileNames()).toHaveLength(3);

  await camera.discardAll();
  expect(listFileNames()).toEqual([]);
});
