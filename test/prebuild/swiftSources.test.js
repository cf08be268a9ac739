// The Swift package merges the targets' Core directories into one module, so it cannot detect a
// file that uses another target's type.
import path from 'node:path';
import { readXcodeTargets } from '../support/readXcodeTargets';
import { runPrebuild } from '../support/runPrebuild';
import { listSwiftPaths, POD_DIRECTORY, readSource } from './swiftFiles';

const TYPE_DECLARATION = /\b(?:actor|class|enum|protocol|struct) ([A-Z]\w*)/g;
const PUBLIC_TYPE_DECLARATION = /\bpublic (?:enum|struct) (\w+)/g;
const TYPE_REFERENCE = /\b([A-Z]\w*)/g;
const STRING_LITERAL = /"(?:\\.|[^"\\\n])*"/g;
const POD_ONLY_BLOCK = /#if canImport\(DaywellNative\)[^]*?#endif/g;

const swiftPathsByModule = { DaywellNative: listSwiftPaths(POD_DIRECTORY) };

beforeAll(() => {
  for (const { productPath, swiftPaths } of Object.values(runPrebuild('ios', readXcodeTargets))) {
    const committedPaths = swiftPaths.filter((filePath) => filePath.startsWith('targets'));
    swiftPathsByModule[path.parse(productPath).name] = committedPaths;
  }
});

function readModuleSource(moduleName) {
  const source = readSource(swiftPathsByModule[moduleName]).replace(STRING_LITERAL, '');
  return moduleName === 'Daywell' ? source : source.replace(POD_ONLY_BLOCK, '');
}

function listNames(moduleName, pattern) {
  return [...readModuleSource(moduleName).matchAll(pattern)].map(([, name]) => name);
}

/** Only the app links the pod. */
function listVisibleTypes(moduleName) {
  const importedTypes =
    moduleName === 'Daywell' ? listNames('DaywellNative', PUBLIC_TYPE_DECLARATION) : [];
  return [...listNames(moduleName, TYPE_DECLARATION), ...importedTypes];
}

function listReferencedProjectTypes(moduleName) {
  const projectTypes = Object.keys(swiftPathsByModule).flatMap((name) =>
    listNames(name, TYPE_DECLARATION),
  );
  return listNames(moduleName, TYPE_REFERENCE).filter((name) => projectTypes.includes(name));
}

describe.each(['Daywell', 'DaywellNative', 'DaywellWidget', 'DaywellWatch', 'DaywellComplication'])(
  'the %s module',
  (moduleName) => {
    test('uses only the types that it declares or imports', () => {
      const visibleTypes = listVisibleTypes(moduleName);

      const referencedTypes = listReferencedProjectTypes(moduleName);

      expect(referencedTypes.filter((name) => !visibleTypes.includes(name))).toEqual([]);
    });

    test('has unique file names, as the Swift compiler requires', () => {
      const fileNames = swiftPathsByModule[moduleName].map((filePath) => path.basename(filePath));

      expect(fileNames).toEqual([...new Set(fileNames)]);
    });
  },
);
