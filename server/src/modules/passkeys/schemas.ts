import { z } from 'zod';

import { idSchema, nameSchema, timestampSchema } from '../../field-schemas.ts';

// Options and credentials are the JSON forms that WebAuthn defines, reduced to the fields in use.

const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);

const credentialFields = { id: z.base64url(), rawId: z.string(), type: credentialTypeSchema };

export const passkeySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    createdAt: timestampSchema,
    lastUsedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Passkey' });

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) }).meta({ id: 'PasskeyList' });

export const registrationOptionsSchema = z
  .object({
    challenge: z.string(),
    rp: z.object({ id: z.string().optional(), name: z.string() }),
    user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
    pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
    excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
    authenticatorSelection: z
      .object({
        residentKey: requirementSchema,
        requireResidentKey: z.boolean(),
        userVerification: requirementSchema,
      })
      .partial()
      .optional(),
    timeout: z.int().optional(),
  })
  .meta({ id: 'PasskeyRegistrationOptions' });

export const registrationRequestSchema = z
  .object({
    name: nameSchema.describe('Shown in the list of passkeys, for example the device name'),
    credential: z.object({
      ...credentialFields,
      response: z.object({ clientDataJSON: z.string(), attestationObject: z.string() }),
    }),
  })
  .meta({ id: 'PasskeyRegistrationRequest' });

export const signInOptionsSchema = z
  .object({
    challenge: z.string(),
    rpId: z.string().optional(),
    userVerification: requirementSchema.optional(),
    timeout: z.int().optional(),
  })
  .meta({ id: 'PasskeySignInOptions' });

export const signInRequestSchema = z
  .object({
    credential: z.object({
      ...credentialFields,
      response: z.object({
        clientDataJSON: z.string(),
        authenticatorData: z.string(),
        signature: z.string(),
      }),
    }),
  })
  .meta({ id: 'PasskeySignInRequest' });

export type Passkey = z.infer<typeof passkeySchema>;
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;
export type RegistrationRequest = z.infer<typeof registrationRequestSchema>;
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
