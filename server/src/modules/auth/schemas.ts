import { z } from 'zod';

import { emailSchema, shortTextSchema } from '../../field-schemas.ts';
import { LOCALES } from '../../rules/enums.ts';
import { userSchema } from '../users/schemas.ts';

export const codeRequestSchema = z
  .object({
    email: emailSchema,
    locale: z.enum(LOCALES).optional().describe('Language of the e-mail, and of the account if it is new'),
  })
  .meta({ id: 'CodeRequest' });

export const verifyCodeRequestSchema = z
  .object({ email: emailSchema, code: shortTextSchema.describe('Six digits; whitespace is ignored') })
  .meta({ id: 'VerifyCodeRequest' });

export const refreshRequestSchema = z.object({ refreshToken: z.string() }).meta({ id: 'RefreshRequest' });

export const tokenPairSchema = z
  .object({ sessionToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });

export const signInResponseSchema = tokenPairSchema
  .extend({ user: userSchema })
  .meta({ id: 'SignInResponse' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type VerifyCodeRequest = z.infer<typeof verifyCodeRequestSchema>;
export type TokenPair = z.infer<typeof tokenPairSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
