import { expect, it } from 'vitest';
import { startHttpStub } from '../../../testing/httpStub';
import { createHttpSmsGateway, smsSettingsSchema } from './httpSmsGateway';

function sendCode(stub, settings = {}) {
  const gateway = createHttpSmsGateway(
    smsSettingsSchema.parse({ SMS_URL: stub.url, SMS_FIELDS: '{"to":"{phone}","code":"{code}"}', ...settings }),
  );
  return gateway.sendSignInCode('+8613800138000', '123456');
}

it.each([
  ['a form', {}, { method: 'POST', body: 'to=%2B8613800138000&code=123456' }],
  ['JSON', { SMS_ENCODING: 'json' }, { body: '{"to":"+8613800138000","code":"123456"}' }],
  ['a query string', { SMS_METHOD: 'GET' }, { method: 'GET', url: '/?to=%2B8613800138000&code=123456' }],
  ['UTF-16BE hex', { SMS_FIELDS: '{"hex":"{textUcs2Hex}"}', SMS_TEXT: '探店' }, { body: 'hex=63a25e97' }],
  ['configured headers', { SMS_HEADERS: '{"X-Key":"secret"}' }, { headers: { 'x-key': 'secret' } }],
])('sends %s', async (_label, settings, expectedRequest) => {
  const stub = await startHttpStub();

  await sendCode(stub, settings);

  expect(stub.requests).toMatchObject([expectedRequest]);
});

it('rejects an error status', async () => {
  await expect(sendCode(await startHttpStub({ status: 403 }))).rejects.toThrow('status 403');
});

it('rejects a body that does not match the success pattern', async () => {
  await expect(sendCode(await startHttpStub({ body: 'Error' }), { SMS_SUCCESS_PATTERN: '^Success' })).rejects.toThrow(
    'SMS_SUCCESS_PATTERN',
  );
});

it('follows no redirect', async () => {
  const stub = await startHttpStub({ status: 307, headers: { Location: '/other' } });

  await expect(sendCode(stub)).rejects.toThrow();
  expect(stub.requests).toHaveLength(1);
});
