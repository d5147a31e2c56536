import { Directory, File, Paths } from 'expo-file-system';

/** Photos pending upload. They are outside the cache, which the system may clear. */
export const getPhotoDirectory = () => new Directory(Paths.document, 'photos');

/** Resolved by `name`, because iOS changes the app's container path at each update. */
export const getPendingPhoto = (name: string) => new File(getPhotoDirectory(), name);

/** On Android, react-native-share can share files from the cache only. */
export const getExportDirectory = () => new Directory(Paths.cache, 'exports');

/** expo-document-picker copies each picked file here. */
const getImportDirectory = () => new Directory(Paths.cache, 'DocumentPicker');

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

export function deleteAccountFiles(): void {
  [getPhotoDirectory(), getExportDirectory(), getImportDirectory()].forEach(deleteIfExists);
}
