import { z } from 'zod';
import { LIMITS } from '../limits.ts';
import { emailSchema, languageSchema } from './primitiveSchemas.ts';
import { userSchema } from './userSchemas.ts';

const signInCodeSchema = z.string().regex(/^\d{6}$/);

const signInRequestSchema = z.object({
  email: emailSchema,
  useCookie: z
    .boolean()
    .default(false)
    .describe('Sets an HttpOnly cookie instead of returning the token.'),
});

export const requestCodeRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});

export const verifyCodeRequestSchema = signInRequestSchema.extend({ code: signInCodeSchema });

export const passwordSignInRequestSchema = signInRequestSchema.extend({
  password: z.string().min(1).max(LIMITS.passwordMaxLength),
});

export const signInResponseSchema = z.object({ token: z.string().nullable(), user: userSchema });
export type SignInResponse = z.infer<typeof signInResponseSchema>;

export const setPasswordRequestSchema = z.object({
  newPassword: z.string().min(LIMITS.passwordMinLength).max(LIMITS.passwordMaxLength),
  currentPassword: z.string().max(LIMITS.passwordMaxLength).optional(),
  code: signInCodeSchema.optional().describe('A fresh email code, in place of `currentPassword`.'),
});
export type SetPasswordRequest = z.infer<typeof setPasswordRequestSchema>;
