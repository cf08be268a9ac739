// Runs every suite that needs only Node in Berlin time, then the logic suites in other zones.
import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

const JEST_PATH = createRequire(import.meta.url).resolve('jest/bin/jest');

const RUNS = [
  { timeZone: 'Europe/Berlin', projects: ['logic', 'berlin', 'ios', 'android', 'prebuild'] },
  // West of UTC, with a daylight-saving change at midnight.
  { timeZone: 'America/Santiago', projects: ['logic'] },
  // A half-hour offset, with a daylight-saving change of 30 minutes.
  { timeZone: 'Australia/Lord_Howe', projects: ['logic'] },
];

for (const { timeZone, projects } of RUNS) {
  console.log(`\nTime zone: ${timeZone}`);
  const { status } = spawnSync(process.execPath, [JEST_PATH, '--selectProjects', ...projects], {
    env: { ...process.env, TEST_TIME_ZONE: timeZone },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
