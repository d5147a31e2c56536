import ImageResizer from '@bam.tech/react-native-image-resizer';
import { limits } from '@huacal/contract';
import { randomUUID } from 'expo-crypto';
import { File, type Directory } from 'expo-file-system';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { Camera, PhotoPick, PhotoSource } from '../src/ports/camera';
import { keptPhoto, photoFolder } from './keptPhotos';
import { askPermission } from './permissions';

const QUALITY_PERCENT = Math.round(limits.photo.quality * 100);

function remove(entry: File | Directory) {
  if (entry.exists) {
    entry.delete();
  }
}

/** An upright JPEG with no metadata. A very detailed one is made smaller until it fits. */
async function shrink(uri: string, edge: number): Promise<File> {
  const resized = await ImageResizer.createResizedImage(
    uri,
    edge,
    edge,
    'JPEG',
    QUALITY_PERCENT,
    0,
    null,
    false,
    {
      onlyScaleDown: true,
    },
  );
  const file = new File(resized.uri);
  if (resized.size <= limits.photo.bytes) {
    return file;
  }
  remove(file);
  return shrink(uri, Math.round(edge * 0.8));
}

async function pick(source: PhotoSource): Promise<PhotoPick> {
  // The gallery is the system's own picker, which needs no permission.
  if (source === 'camera' && (await askPermission('camera')) !== 'granted') {
    return { status: 'refused' };
  }
  const launch = source === 'camera' ? launchCamera : launchImageLibrary;
  const { assets, didCancel } = await launch({ mediaType: 'photo' });
  const original = assets?.[0]?.uri;
  if (!original) {
    return { status: didCancel ? 'cancelled' : 'failed' };
  }
  const small = await shrink(original, limits.photo.longEdge);
  const kept = keptPhoto(`${randomUUID()}.jpg`);
  photoFolder().create({ idempotent: true });
  await small.move(kept);
  return {
    status: 'picked',
    file: { uri: kept.uri, name: kept.name, mimeType: 'image/jpeg', bytes: kept.size },
  };
}

export const camera: Camera = {
  pick: source => pick(source).catch(() => ({ status: 'failed' })),
  discard: async file => remove(keptPhoto(file.name)),
  discardAll: async () => remove(photoFolder()),
};
