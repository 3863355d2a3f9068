import { type Endpoint, reviewEndpoints } from '@tandian/contracts';

/** Writes to private settings and lists, and to what the user has already bought or reserved. */
const ALLOWED_WRITE_PATTERNS = [/^\/me\//, /^\/notifications\//, /^\/vouchers\//, /^\/orders\/:orderId\//, /\/cancel$/];

/** A new consumer write is refused by default. Console work continues, because customers depend on it. */
export function isAllowedWhileSuspended({ method, path, access }: Endpoint): boolean {
  if (method === 'get' || method === 'delete') {
    return true;
  }
  if (access === 'user') {
    return ALLOWED_WRITE_PATTERNS.some((pattern) => pattern.test(path));
  }
  return path !== reviewEndpoints.saveReviewReply.path;
}
