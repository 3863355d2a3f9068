import { z } from 'zod';
import { cityIdSchema, createTextSchema, emptySchema, idSchema, instantSchema, phoneSchema } from './common';
import type { Endpoint } from './endpoint';
import { normalizeCode } from './rules/text';

export const localeSchema = z.enum(['en', 'zh-CN']);
export type Locale = z.infer<typeof localeSchema>;

export const userSchema = z.object({
  id: idSchema,
  nickname: z.string(),
  avatarMediaId: idSchema.nullable(),
  avatarUrl: z.string().nullable(),
  phoneMasked: z.string(),
  role: z.enum(['consumer', 'merchant_staff', 'admin']),
  cityId: z.int().nullable(),
  locale: localeSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

const signInCodeSchema = z
  .string()
  .max(20)
  .transform(normalizeCode)
  .refine((code) => /^\d{6}$/.test(code), { message: 'must be 6 digits', params: { rule: 'signInCode' } });

const refreshTokenBodySchema = z.object({ refreshToken: z.string().max(200) });

const profileUpdateSchema = z
  .object({
    nickname: createTextSchema(1, 24),
    avatarMediaId: idSchema.nullable(),
    cityId: cityIdSchema,
    locale: localeSchema,
  })
  .partial();
export type ProfileUpdate = z.output<typeof profileUpdateSchema>;

export const accountEndpoints = {
  requestSignInCode: {
    method: 'post',
    path: '/auth/code/request',
    access: 'public',
    body: z.object({ phone: phoneSchema }),
    response: z.object({ resendAt: instantSchema }),
  },
  verifySignInCode: {
    method: 'post',
    path: '/auth/code/verify',
    access: 'public',
    body: z.object({ phone: phoneSchema, code: signInCodeSchema }),
    response: sessionSchema,
  },
  refreshSession: {
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/sign-out',
    access: 'public',
    body: refreshTokenBodySchema,
    response: emptySchema,
  },
  getProfile: { method: 'get', path: '/me', access: 'user', response: userSchema },
  updateProfile: { method: 'patch', path: '/me', access: 'user', body: profileUpdateSchema, response: userSchema },
} as const satisfies Record<string, Endpoint>;
