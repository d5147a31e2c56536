import type { LocalFile } from './files';

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPick =
  { status: 'picked'; file: LocalFile } | { status: 'cancelled' | 'refused' | 'failed' };

export interface Camera {
  /** The photo comes back within the upload limits, as a private copy that survives a restart. */
  pick(source: PhotoSource): Promise<PhotoPick>;
  discard(file: LocalFile): Promise<void>;
  /** Deletes every photo, and the copies of imported and exported files. */
  discardAll(): Promise<void>;
}
