/** Every export of the files in server/testing, bound to this test file's server. */
export const server = globalThis.serverHelpers;
