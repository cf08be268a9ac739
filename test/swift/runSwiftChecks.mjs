// Tests the Foundation-only Swift. Files that import Apple frameworks can only be parsed and linted.
// Arguments go to `swift test`.
import { spawnSync } from 'node:child_process';
import { lstatSync, readdirSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = ['modules', 'targets', 'test'];

function listSwiftPaths(directory) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((filePath) => filePath.endsWith('.swift') && !lstatSync(filePath).isSymbolicLink());
}

function runCheck(title, command, commandArguments) {
  console.log(`\n${title}`);
  const { status, error } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) {
    console.error(`Cannot run "${command}" (${error.code}). Put Swift 6 or later on the PATH.`);
  }
  if (status !== 0) process.exit(status ?? 1);
}

const swiftPaths = ['Package.swift', ...SOURCE_DIRECTORIES.flatMap(listSwiftPaths)];
const fileCount = swiftPaths.length;

runCheck('Testing the package', 'swift', ['test', ...process.argv.slice(2)]);
runCheck(`Parsing ${fileCount} files`, 'swiftc', ['-frontend', '-parse', ...swiftPaths]);
runCheck(`Linting ${fileCount} files`, 'swift', ['format', 'lint', '--strict', ...swiftPaths]);
