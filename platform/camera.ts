import ImageResizer from '@bam.tech/react-native-image-resizer';
import { limits } from '@huacal/contract';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Camera, PhotoPick, PhotoSource } from '../src/ports/camera';
import {
  deleteAccountFiles,
  deleteIfExists,
  getPendingPhoto,
  getPhotoDirectory,
} from './accountFiles';
import { askPermission } from './permissions';

const QUALITY_PERCENT = Math.round(limits.photo.quality * 100);

/** Returns an upright JPEG with no metadata. Reduces `maxEdge` until it fits `limits.photo.bytes`. */
async function resizePhoto(uri: string, maxEdge: number): Promise<File> {
  const resized = await ImageResizer.createResizedImage(
    uri,
    maxEdge,
    maxEdge,
    'JPEG',
    QUALITY_PERCENT,
    0,
    null,
    false,
    { onlyScaleDown: true },
  );
  const file = new File(resized.uri);
  if (resized.size <= limits.photo.bytes) {
    return file;
  }
  deleteIfExists(file);
  return resizePhoto(uri, Math.round(maxEdge * 0.8));
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPick> {
  // The gallery is the system's own picker, which needs no permission.
  if (source === 'camera' && (await askPermission('camera')) !== 'granted') {
    return { status: 'refused' };
  }
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel } = await launchPicker({ mediaType: 'photo' });
  const pickedUri = assets?.[0]?.uri;
  if (!pickedUri) {
    return { status: didCancel ? 'cancelled' : 'failed' };
  }
  // `pickedUri` is the picker's temporary copy, whose EXIF data can include a GPS position.
  const resized = await resizePhoto(pickedUri, limits.photo.longEdge).finally(() =>
    deleteIfExists(new File(pickedUri)),
  );
  const photo = getPendingPhoto(`${randomUUID()}.jpg`);
  getPhotoDirectory().create({ idempotent: true });
  await resized.move(photo);
  return {
    status: 'picked',
    file: { uri: photo.uri, name: photo.name, mimeType: 'image/jpeg', bytes: photo.size },
  };
}

export const camera: Camera = {
  pick: source => pickPhoto(source).catch(() => ({ status: 'failed' })),
  discard: async file => deleteIfExists(getPendingPhoto(file.name)),
  discardAll: async () => deleteAccountFiles(),
};
