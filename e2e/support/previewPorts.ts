export const PHONE_PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8090);
export const WATCH_PREVIEW_PORT = PHONE_PREVIEW_PORT + 100;
