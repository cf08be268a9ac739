import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
const INPUT_NAMES = ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'targets'];

function copyInputs(projectDirectory) {
  for (const name of INPUT_NAMES) {
    fs.cpSync(path.join(REPOSITORY_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
      verbatimSymlinks: true,
    });
  }
  fs.symlinkSync(
    path.join(REPOSITORY_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
}

function overrideConfig(projectDirectory, platform, platformConfig) {
  const configPath = path.join(projectDirectory, 'app.json');
  const config = JSON.parse(fs.readFileSync(configPath, 'utf8'));
  Object.assign(config.expo[platform], platformConfig);
  fs.writeFileSync(configPath, JSON.stringify(config));
}

/**
 * Runs `expo prebuild` for `platform` on a temporary copy of the project, returns the result of the
 * synchronous `readOutput(projectDirectory)` and deletes the copy. `platformConfig` overrides keys
 * in that platform's section of app.json.
 */
export function runPrebuild(platform, readOutput, platformConfig = {}) {
  const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'daywell-prebuild-'));
  try {
    copyInputs(projectDirectory);
    overrideConfig(projectDirectory, platform, platformConfig);
    execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
      {
        cwd: projectDirectory,
        env: { ...process.env, CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
        stdio: 'pipe',
      },
    );
    return readOutput(projectDirectory);
  } finally {
    fs.rmSync(projectDirectory, { recursive: true });
  }
}
