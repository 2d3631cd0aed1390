import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from '../../field-schemas.ts';
import { LOCALES } from '../../rules/enums.ts';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string().describe('Empty until the user completes the first sign-in'),
    locale: z.enum(LOCALES),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const updateUserRequestSchema = z
  .object({ displayName: nameSchema.optional(), locale: z.enum(LOCALES).optional() })
  .meta({ id: 'UpdateUserRequest' });

export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
