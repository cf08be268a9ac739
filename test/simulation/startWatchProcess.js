import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const PRODUCT_NAME = 'WatchSimulator';
// A scratch path of its own avoids waiting for the lock that `swift test` holds.
const SWIFT_OPTIONS = ['--scratch-path', '.build/simulation'];

/** Builds and starts the watch core's executable, test/swift/WatchSimulator. */
export function startWatchProcess() {
  execFileSync('swift', ['build', ...SWIFT_OPTIONS, '--product', PRODUCT_NAME], {
    stdio: 'inherit',
  });
  const child = spawn('swift', ['run', ...SWIFT_OPTIONS, '--skip-build', PRODUCT_NAME], {
    env: process.env,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const outputLines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();
  const exitPromise = once(child, 'exit');

  return {
    async sendRequest(request) {
      const requestJson = JSON.stringify(request);
      child.stdin.write(`${requestJson}\n`);
      const { value, done } = await outputLines.next();
      if (done) throw new Error(`${PRODUCT_NAME} exited on request ${requestJson}`);
      return JSON.parse(value);
    },
    async stop() {
      child.stdin.end();
      await exitPromise;
    },
  };
}
