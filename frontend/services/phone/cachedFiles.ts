import { Directory, Paths } from 'expo-file-system';

export const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-image-picker and expo-image-manipulator keep a copy of each photo in the last two. */
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'ImagePicker', 'ImageManipulator'];

export function removePhoneCachedFiles(): void {
  for (const name of DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
