import { limits } from '@huacal/contract';
import type { Camera } from '../../../src/ports/camera';
import type { LocalFile } from '../../../src/ports/files';
import { chooseFile } from './files';
import { askFor, handset } from './thisPhone';
import viewfinder from './viewfinder.svg';

/** The JPEG travels inside its own address, which is how it survives a reload. */
async function jpegOf(pictureUrl: string): Promise<LocalFile> {
  const picture = Object.assign(new Image(), { src: pictureUrl });
  await picture.decode();
  const scale = Math.min(1, limits.photo.longEdge / Math.max(picture.width, picture.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(picture.width * scale),
    height: Math.round(picture.height * scale),
  });
  const context = canvas.getContext('2d');
  if (context) {
    // JPEG has no transparency. Like the phone's resizer, this shows white in its place.
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  }
  const uri = canvas.toDataURL('image/jpeg', limits.photo.quality);
  const { size } = await (await fetch(uri)).blob();
  return { uri, name: `${crypto.randomUUID()}.jpg`, mimeType: 'image/jpeg', bytes: size };
}

async function galleryPicture(): Promise<string | null> {
  const chosen = await chooseFile('image/*');
  return chosen && URL.createObjectURL(chosen);
}

export const camera: Camera = {
  async pick(source) {
    if (source === 'camera' && askFor('camera') !== 'granted') {
      return { status: 'refused' };
    }
    const pictureUrl = source === 'camera' ? viewfinder : await galleryPicture();
    if (!pictureUrl) {
      return { status: 'cancelled' };
    }
    try {
      const file = await jpegOf(pictureUrl);
      handset.setState(({ keptPhotos }) => ({ keptPhotos: [...keptPhotos, file.name] }));
      return { status: 'picked', file };
    } catch {
      return { status: 'failed' };
    }
  },

  async discard(file) {
    handset.setState(({ keptPhotos }) => ({
      keptPhotos: keptPhotos.filter(name => name !== file.name),
    }));
  },

  async discardAll() {
    handset.setState({ keptPhotos: [] });
  },
};
