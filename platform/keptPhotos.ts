import { Directory, File, Paths } from 'expo-file-system';

/** Photos that await their upload. The system may empty the cache, but never this folder. */
export const photoFolder = () => new Directory(Paths.document, 'photos');

/** Found by name, since iOS moves the app's folders at each update. */
export const keptPhoto = (name: string) => new File(photoFolder(), name);
