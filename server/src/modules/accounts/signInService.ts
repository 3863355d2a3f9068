import { addMinutes, getPhoneCountry, MINUTES_PER_DAY, type Session } from '@tandian/contracts';
import { ApiError } from '../../infrastructure/apiError';
import type { ServerContext } from '../../infrastructure/context';
import { computeHmac, generateCode } from '../../infrastructure/crypto';
import { enforceAddressRateLimit, enforceRateLimit, resetRateLimit } from '../../infrastructure/rateLimit';
import { createSession } from './sessionService';
import { consumeSignInAttempt, upsertSignInCode } from './signInQueries';
import { ensureUser, getAuthSubject } from './userService';

const CODE_VALIDITY_MINUTES = 5;
const MAX_ATTEMPT_COUNT = 5;
const RESEND_LIMIT = { name: 'sign-in code resend', maxCount: 1, windowMinutes: 1 };
const PHONE_LIMIT = { name: 'sign-in codes for one phone', maxCount: 10, windowMinutes: MINUTES_PER_DAY };
const ADDRESS_LIMIT = { name: 'sign-in codes for one client address', maxCount: 100, windowMinutes: MINUTES_PER_DAY };

function computeCodeHmac(context: ServerContext, phone: string, code: string): string {
  return computeHmac(context.config.authSecret, `sign-in:${phone}:${code}`);
}

export async function requestSignInCode(
  context: ServerContext,
  phone: string,
  clientAddress: string,
): Promise<{ resendAt: string }> {
  const country = getPhoneCountry(phone) ?? 'unknown';
  if (!context.config.smsAllowedCountries.includes(country)) {
    throw new ApiError('phone_country_unsupported', `phone country ${country} is not in SMS_ALLOWED_COUNTRIES`);
  }
  await enforceAddressRateLimit(context, ADDRESS_LIMIT, clientAddress);
  await enforceRateLimit(context, RESEND_LIMIT, phone);
  await enforceRateLimit(context, PHONE_LIMIT, phone);

  const now = context.clock.now();
  const code = generateCode(6, '0123456789');
  await upsertSignInCode(context.pool, {
    authSubject: getAuthSubject(context, phone),
    codeHmac: computeCodeHmac(context, phone, code),
    attemptsLeft: MAX_ATTEMPT_COUNT,
    expiresAt: addMinutes(now, CODE_VALIDITY_MINUTES),
  });
  try {
    await context.gateways.sms.sendSignInCode(phone, code);
  } catch (error) {
    context.logger.warn({ err: error }, 'SMS gateway failed');
    await resetRateLimit(context, RESEND_LIMIT, phone);
    throw new ApiError('sms_unavailable', 'the SMS gateway did not accept the message');
  }
  return { resendAt: addMinutes(now, RESEND_LIMIT.windowMinutes).toISOString() };
}

export async function verifySignInCode(context: ServerContext, phone: string, code: string): Promise<Session> {
  const authSubject = getAuthSubject(context, phone);
  const attempt = await consumeSignInAttempt(
    context.pool,
    authSubject,
    computeCodeHmac(context, phone, code),
    context.clock.now(),
  );
  if (!attempt) {
    throw new ApiError('code_expired', 'phone has no valid code; request a new one', { attemptsLeft: 0 });
  }
  if (!attempt.isCorrect) {
    const { attemptsLeft } = attempt;
    throw new ApiError('code_incorrect', `code is incorrect; ${attemptsLeft} attempts left`, { attemptsLeft });
  }
  // The owner of the number has the code, so signing in again needs no delay.
  await resetRateLimit(context, RESEND_LIMIT, phone);
  return createSession(context, await ensureUser(context, phone));
}
