import { and, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { TFunction } from 'i18next';

import type { AppContext } from '../../context.ts';
import type { QueryExecutor } from '../../database/connection.ts';
import { memberships, properties, tablesByEntity } from '../../database/schema/records.ts';
import { ApiError } from '../../errors.ts';
import { getTranslator } from '../../i18n/translator.ts';
import type { Entity, Locale } from '../../rules/enums.ts';
import type { User } from '../auth/authenticate.ts';
import type { FileStore } from '../files/file-store.ts';
import { requirePropertyMember } from '../sync/access.ts';
import { selectRows } from '../sync/repository.ts';
import type { Row } from '../sync/rows.ts';

export type ExportOptions = { propertyId: string; locale?: Locale; timeZone: string };

/** What every export of one property needs. `transaction` is a read-only snapshot. */
export type ExportContext = {
  transaction: QueryExecutor;
  fileStore: FileStore;
  user: User;
  property: Row<'property'>;
  locale: Locale;
  t: TFunction<'reports'>;
  generatedAt: string;
  today: string;
  getMemberName(userId: string | null): string;
  /** Returns the timestamp's `YYYY-MM-DD` in the user's time zone. */
  getCalendarDate(timestamp: string): string;
  formatTimestamp(timestamp: string): string;
};

export function formatCalendarDate(date: string | null): string {
  return date?.split('-').reverse().join('.') ?? '';
}

export function joinDetails(...details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Returns the property's rows that are not deleted. */
export function listRows<E extends Entity>(
  { transaction, property }: ExportContext,
  entity: E,
  condition?: SQL,
): Promise<Row<E>[]> {
  const table = tablesByEntity[entity];
  return selectRows(
    transaction,
    entity,
    and(eq(table.scopeId, property.id), isNull(table.deletedAt), condition),
  );
}

/** The key type includes null, so that an empty reference can be looked up. */
export function indexById<Item extends { id: string }>(rows: Item[]): Map<string | null, Item> {
  return new Map(rows.map((row) => [row.id, row]));
}

async function createExportContext(
  { fileStore, clock }: AppContext,
  transaction: QueryExecutor,
  user: User,
  { propertyId, locale = user.locale, timeZone }: ExportOptions,
): Promise<ExportContext> {
  await requirePropertyMember(transaction, propertyId, user.id);
  const [property] = await selectRows(transaction, 'property', eq(properties.id, propertyId));
  if (!property) {
    throw new ApiError('not_found', `No property has propertyId ${propertyId}`);
  }
  const members = await selectRows(
    transaction,
    'membership',
    and(eq(memberships.scopeId, propertyId), isNotNull(memberships.displayName)),
  );
  const namesByUserId = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
  const t = getTranslator(locale, 'reports');
  // Swedish is the locale whose short format is ISO 8601.
  const isoFormat = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short' });
  const swissFormat = new Intl.DateTimeFormat('de-CH', { timeZone, dateStyle: 'medium', timeStyle: 'short' });

  return {
    transaction,
    fileStore,
    user,
    property,
    locale,
    t,
    generatedAt: clock.now().toISOString(),
    today: isoFormat.format(clock.now()),
    getMemberName: (userId) => (userId === null ? '' : (namesByUserId.get(userId) ?? t('formerMember'))),
    getCalendarDate: (timestamp) => isoFormat.format(new Date(timestamp)),
    formatTimestamp: (timestamp) => swissFormat.format(new Date(timestamp)),
  };
}

/** Checks the membership, and runs `readData` on one snapshot of the property. */
export function readExportData<Data>(
  context: AppContext,
  user: User,
  options: ExportOptions,
  readData: (exportContext: ExportContext) => Promise<Data>,
): Promise<Data> {
  return context.database.transaction(
    async (transaction) => readData(await createExportContext(context, transaction, user, options)),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
