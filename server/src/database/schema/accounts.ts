import { bigint, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns.ts';
import { LOCALES } from '../../rules/enums.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  /** Empty until the user completes the first sign-in. */
  displayName: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until the first refresh. */
    lastUsedRefreshTokenHash: text(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

const tokenColumns = {
  tokenHash: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  expiresAt: isoTimestamp().notNull(),
};

export const sessionTokens = pgTable('session_tokens', tokenColumns, (table) => [
  index().on(table.sessionId),
]);

/** A superseded token is kept until it expires, so that its reuse is detected. */
export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    ...tokenColumns,
    /** The token that was exchanged for this one, or null for the token issued at sign-in. */
    parentTokenHash: text(),
  },
  (table) => [index().on(table.sessionId)],
);

/** One row per address: its latest code, and counters that outlive that code. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  locale: text({ enum: LOCALES }).notNull(),
  expiresAt: isoTimestamp().notNull(),
  attemptCount: integer().notNull(),
  windowEndsAt: isoTimestamp().notNull(),
  windowRequestCount: integer().notNull(),
  windowAttemptCount: integer().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    credentialId: text().notNull().unique('passkeys_credential_id_unique'),
    /** COSE key, base64url-encoded. */
    publicKey: text().notNull(),
    signatureCounter: bigint({ mode: 'number' }).notNull(),
    createdAt: isoTimestamp().notNull(),
    lastUsedAt: isoTimestamp(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** The registering user, or null for a sign-in. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: isoTimestamp().notNull(),
});
