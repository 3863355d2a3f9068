import type { Endpoint } from '@tandian/contracts';

/** The key starts with the account, so a response never appears under another one. */
export function buildQueryKey(
  accountId: string | null,
  endpoint: Endpoint,
  input: unknown,
  kind: 'single' | 'pages' | 'editor' = 'single',
) {
  return [accountId, endpoint.path, kind, input];
}
