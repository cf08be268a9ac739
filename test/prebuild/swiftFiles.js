import fs from 'node:fs';
import path from 'node:path';

export const POD_DIRECTORY = 'modules/daywell-native/ios';

export function listSwiftPaths(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith('.swift'))
    .map((name) => path.join(directory, name));
}

/** Returns the concatenated Swift of `filePaths`, without comment lines. */
export function readSource(filePaths) {
  const source = filePaths.map((filePath) => fs.readFileSync(filePath, 'utf8')).join('\n');
  return source.replace(/^\s*\/\/.*$/gm, '');
}
