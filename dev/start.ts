import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

function getLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new Error('dev:phone needs a network interface with an IPv4 address');
  }
  return address;
}

/** `browser`, `phone` or `watch`: the Expo project under dev/ to start. */
const target = process.argv[2] ?? 'browser';
const isPhone = target === 'phone';
const apiUrl = `http://${isPhone ? getLanAddress() : '127.0.0.1'}:${process.env.PORT ?? 4000}`;
const metroPort = process.env.METRO_PORT ?? 8081;

if (target === 'browser') {
  console.log(`Browser preview: http://localhost:${metroPort}`);
} else if (target === 'watch') {
  console.log(`Watch preview: http://localhost:${metroPort}/preview.html?apiUrl=${apiUrl}`);
}

const { result } = concurrently(
  [
    {
      name: 'server',
      command: 'tsx dev/server/main.ts',
      env: { PUBLIC_URL: apiUrl, HOST: isPhone ? '0.0.0.0' : '127.0.0.1' },
    },
    {
      name: 'app',
      command: `expo start --port ${metroPort} ${isPhone ? '--dev-client --lan' : '--web --localhost'}`,
      cwd: `dev/${target}`,
      env: {
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_TYPESCRIPT_SETUP: '1',
        BROWSER: 'none',
      },
    },
  ],
  { killOthersOn: ['success', 'failure'] },
);
await result.catch(() => (process.exitCode = 1));
