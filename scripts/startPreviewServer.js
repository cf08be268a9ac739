const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createServer } = require('node:net');
const path = require('node:path');

async function findFreePort() {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts the server of `npm run dev`, or uses the one at PREVIEW_URL. Resolves to `{ url, stop }`. */
async function startPreviewServer({ isProduction = false } = {}) {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop() {} };

  const port = await findFreePort();
  const expoArguments = ['start', 'dev', '--web', '--offline', '--port', String(port)];
  if (isProduction) expoArguments.push('--no-dev');
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(__dirname, '..'),
    env: {
      ...process.env,
      BROWSER: 'none',
      CI: 'true',
      NODE_ENV: isProduction ? 'production' : 'development',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });

  await new Promise((resolve, reject) => {
    let output = '';
    function handleOutput(chunk) {
      output += chunk;
      if (output.includes('Waiting on')) resolve();
    }
    child.stdout.on('data', handleOutput);
    child.stderr.on('data', handleOutput);
    child.on('exit', (code) =>
      reject(new Error(`expo start exited with code ${code}:\n${output}`)),
    );
  });
  return { url: `http://localhost:${port}`, stop: () => child.kill() };
}

module.exports = { startPreviewServer };
