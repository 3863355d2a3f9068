import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import express from 'express';

const projectDirectory = fileURLToPath(new URL('../dev/browser', import.meta.url));
const outputDirectory = `${projectDirectory}/dist`;

execFileSync('expo', ['export', '--platform', 'web'], {
  cwd: projectDirectory,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

express()
  .use(express.static(outputDirectory))
  .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
  .listen(Number(process.env.E2E_PORT), '127.0.0.1');
