import { readdirSync } from 'node:fs';

const ROUTE_DIRECTORY = new URL('../../mobile/app', import.meta.url);

/** Returns the route of each screen file, such as `/deals/[dealId]`. */
export function listRoutes(): string[] {
  return readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && !/_layout|\+/.test(filePath))
    .map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
    .sort();
}

/** Replaces each `[name]` in `template` with `parameters[name]`. */
export function fillParameters(template: string, parameters: Record<string, string>): string {
  return template.replace(/\[(\w+)\]/g, (_match, name) => {
    if (!parameters[name]) {
      throw new Error(`${template} needs the parameter ${name}; add it to loadRouteParameters`);
    }
    return parameters[name];
  });
}
