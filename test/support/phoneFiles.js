// Helpers over the in-memory file system that jest-expo supplies for expo-file-system.
import { Directory, File, Paths } from 'expo-file-system';

export function writePhoneFile(uri, text) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
}

/** Returns the URIs of the files under `directory`, at any depth. */
export function listFileUris(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileUris(entry) : [entry.uri]));
}

export function deletePhoneFiles() {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}
