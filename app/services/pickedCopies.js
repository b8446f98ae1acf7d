import { Directory, Paths } from 'expo-file-system';

/** The picker copies each photo into this folder with its metadata, which may say where it was taken. */
export function deletePickedCopies() {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  if (folder.exists) folder.delete();
}
