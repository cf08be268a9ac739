import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { runPrebuild } from './runPrebuild';

/** Runs the Android prebuild. Resolves to the parsed XML of `relativePaths` in android/app/src. */
export function readAndroidSources(relativePaths) {
  const texts = runPrebuild('android', (projectDirectory) =>
    relativePaths.map((relativePath) =>
      readFileSync(join(projectDirectory, 'android/app/src', relativePath), 'utf8'),
    ),
  );
  return Promise.all(texts.map((text) => XML.parseXMLAsync(text)));
}

/** Returns the attributes of each `tagName` child of the parsed `element`. */
export function listChildAttributes(element, tagName) {
  return (element[tagName] ?? []).map((child) => child.$);
}
