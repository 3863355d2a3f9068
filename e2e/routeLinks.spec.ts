import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { listRoutes } from './screens/routes';

/** The app calls the API through contracts, so each of its string literals that starts with a slash is a link. */
const APP_LINK_PATTERN = /['"`](\/[a-z][^'"`]*)['"`]/g;
const NOTIFICATION_LINK_PATTERN = /\blink(?::| =) ['`](\/[^'`]*)['`]/g;

/** Returns each link without its query, and with `*` for an interpolated value. */
function listLinks(directory: string, pattern: RegExp): string[] {
  const directoryPath = fileURLToPath(new URL(`../${directory}`, import.meta.url));
  return readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(`${directoryPath}/${filePath}`, 'utf8').matchAll(pattern)])
    .map(([, link]) => link.replace(/\$\{.*?\}/g, '*').split('?')[0]);
}

function matchesRoute(link: string, route: string): boolean {
  const [linkSegments, routeSegments] = [link.split('/'), route.split('/')];
  return (
    linkSegments.length === routeSegments.length &&
    routeSegments.every((segment, index) => segment.startsWith('[') || [segment, '*'].includes(linkSegments[index]))
  );
}

function listBrokenLinks(links: string[]): string[] {
  const routes = listRoutes();
  return links.filter((link) => !routes.some((route) => matchesRoute(link, route)));
}

test('every link in the app has a route', () => {
  const links = ['components', 'hooks', 'utils'].flatMap((name) => listLinks(`mobile/${name}`, APP_LINK_PATTERN));

  expect(links).toContain('/deals/*/checkout');
  expect(listBrokenLinks(links)).toEqual([]);
});

test('every link in a notification has a route', () => {
  const links = listLinks('server/src', NOTIFICATION_LINK_PATTERN);

  expect(links).toContain('/orders/*');
  expect(listBrokenLinks(links)).toEqual([]);
});
