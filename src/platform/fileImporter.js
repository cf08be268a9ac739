import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { createCopy, deleteCopy, openCopy } from './databaseCopies';

/** Resolves to `{ uri, name, byteCount }` for a copy of the picked file, or to null on a cancel. */
async function pickFile() {
  // Document providers disagree on the type of a SQLite file, so a filter would hide exports.
  const { canceled, assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (canceled) return null;

  // `asset.uri` is the picker's own copy, so the move does not affect the user's file.
  const [asset] = assets;
  const copy = createCopy('import.sqlite', (file) => new File(asset.uri).moveSync(file));
  return { uri: copy.uri, name: asset.name, byteCount: copy.size };
}

export const fileImporter = { pickFile, openCopy, deleteCopy };
