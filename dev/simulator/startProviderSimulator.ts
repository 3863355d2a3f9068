import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express, { type NextFunction, type Request, type RequestHandler, type Response } from 'express';
import { ALIPAY_ACCOUNT, createAlipaySimulator } from './alipaySimulator';
import { generateKeys } from './signatures';
import { ProviderError, type TradeLedger } from './tradeLedger';
import { createWechatPaySimulator, WECHAT_ACCOUNT, WECHAT_KEY_ID } from './wechatPaySimulator';

/** Serves both providers' protocols on loopback, with generated keys. It shares no code with the real adapters. */
export async function startProviderSimulator() {
  const keys = generateKeys();
  const apiV3Key = randomBytes(16).toString('hex');
  const ledger: TradeLedger = new Map();
  const wechat = createWechatPaySimulator(ledger, keys, apiV3Key);
  const alipay = createAlipaySimulator(ledger, keys);
  const interceptors: RequestHandler[] = [];

  const server = express()
    .use(express.text({ type: '*/*' }))
    .use((request, response, next) => {
      const interceptRequest = interceptors.shift();
      return interceptRequest ? interceptRequest(request, response, next) : next();
    })
    .use('/v3/alipay/trade', alipay.router)
    .use('/v3', wechat.router)
    .use((error: Error, _request: Request, response: Response, next: NextFunction) =>
      error instanceof ProviderError
        ? response.status(error.status).json({ code: error.code, message: error.code })
        : next(error),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'tandian-keys-'));
  const privateKeyFile = path.join(keyDirectory, 'merchant.pem');
  const publicKeyFile = path.join(keyDirectory, 'provider.pem');
  await writeFile(privateKeyFile, keys.merchant.privateKey.export({ format: 'pem', type: 'pkcs8' }));
  await writeFile(publicKeyFile, keys.provider.publicKey.export({ format: 'pem', type: 'spki' }));

  return {
    keys,
    ledger,
    wechat,
    alipay,
    /** The environment that points the real adapters at this simulator. */
    settings: {
      WECHAT_PAY_URL: url,
      WECHAT_PAY_APP_ID: WECHAT_ACCOUNT.appid,
      WECHAT_PAY_MERCHANT_ID: WECHAT_ACCOUNT.mchid,
      WECHAT_PAY_CERTIFICATE_SERIAL: '0A1B2C',
      WECHAT_PAY_PRIVATE_KEY_FILE: privateKeyFile,
      WECHAT_PAY_API_V3_KEY: apiV3Key,
      WECHAT_PAY_PUBLIC_KEY_FILES: JSON.stringify({ [WECHAT_KEY_ID]: publicKeyFile }),
      ALIPAY_URL: url,
      ALIPAY_APP_ID: ALIPAY_ACCOUNT.app_id,
      ALIPAY_SELLER_ID: ALIPAY_ACCOUNT.seller_id,
      ALIPAY_PRIVATE_KEY_FILE: privateKeyFile,
      ALIPAY_PUBLIC_KEY_FILE: publicKeyFile,
    },
    /** The next request gets this unsigned response and has no effect. */
    replaceNextResponse(status: number, body: object): void {
      interceptors.push((_request, response) => response.status(status).json(body));
    },
    /** The next request takes effect, but its response is never sent. */
    dropNextResponse(): void {
      interceptors.push((_request, response, next) => {
        response.end = () => response;
        next();
      });
    },
    async stop(): Promise<void> {
      server.close().closeAllConnections();
      await rm(keyDirectory, { recursive: true });
    },
  };
}
