import { expect, it, vi } from 'vitest';
import { getSignInCode } from '../../../testing/accounts';
import { guest, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { advanceClock, getTestContext } from '../../../testing/testServer';

const PHONE = '+8613800138000';

function requestCode(phone = PHONE) {
  return guest.post('/auth/code/request', { phone });
}

function verifyCode(code = getSignInCode(PHONE), phone = PHONE) {
  return guest.post('/auth/code/verify', { phone, code });
}

function getIncorrectCode() {
  return getSignInCode(PHONE) === '000000' ? '111111' : '000000';
}

it.each(['138 0013 8000', '+86-13800138000', '１３８００１３８０００'])(
  'resolves %s to the same account',
  async (typedPhone) => {
    await requestCode();
    const { user } = await readBody(verifyCode());
    await requestCode(typedPhone);

    expect(await readBody(verifyCode(getSignInCode(PHONE), typedPhone))).toMatchObject({ user: { id: user.id } });
  },
);

it('reports the attempts left after an incorrect code', async () => {
  await requestCode();

  const { body } = await verifyCode(getIncorrectCode());

  expect(body.error).toMatchObject({ code: 'code_incorrect', details: { attemptsLeft: 4 } });
});

it('checks only 5 of 20 concurrent attempts', async () => {
  await requestCode();

  const errorCodes = await runConcurrently(20, () => readErrorCode(verifyCode(getIncorrectCode())));

  expect(errorCodes.filter((code) => code === 'code_incorrect')).toHaveLength(5);
});

it('accepts a code once', async () => {
  await requestCode();
  await verifyCode();

  expect(await readErrorCode(verifyCode())).toBe('code_expired');
});

it('expires a code after 5 minutes', async () => {
  await requestCode();
  await advanceClock({ minutes: 5 });

  expect(await readErrorCode(verifyCode())).toBe('code_expired');
});

it('refuses a resend within 60 seconds, with Retry-After', async () => {
  await requestCode();

  expect(await requestCode()).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
  });
});

it('refuses the eleventh code for one phone in a day', async () => {
  for (let index = 0; index < 10; index += 1) {
    await readBody(requestCode());
    getTestContext().clock.advanceSeconds(60);
  }

  expect(await readErrorCode(requestCode())).toBe('rate_limited');
});

it('refuses a country that is not allowed', async () => {
  expect(await readErrorCode(requestCode('+819012345678'))).toBe('phone_country_unsupported');
});

it('allows an immediate retry after the SMS gateway fails', async () => {
  vi.spyOn(getTestContext().gateways.sms, 'sendSignInCode').mockRejectedValueOnce(new Error('timeout'));

  expect([await readErrorCode(requestCode()), await readErrorCode(requestCode())]).toEqual([
    'sms_unavailable',
    undefined,
  ]);
});
