import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { PHONE_PREVIEW_PORT, WATCH_PREVIEW_PORT } from './support/previewPorts';

function servePreview(projectPath: string, port: number): void {
  const projectDirectory = fileURLToPath(new URL(projectPath, import.meta.url));
  const outputDirectory = `${projectDirectory}/dist`;

  execFileSync('expo', ['export', '--platform', 'web'], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

  express()
    .use(express.static(outputDirectory))
    .use((_request, response) => response.sendFile('index.html', { root: outputDirectory }))
    .listen(port, '127.0.0.1');
}

// The exports run in sequence, because NativeWind writes one style file for each platform.
// Playwright waits for the phone's port, so it opens last.
servePreview('../dev/watch', WATCH_PREVIEW_PORT);
servePreview('../dev/browser', PHONE_PREVIEW_PORT);
