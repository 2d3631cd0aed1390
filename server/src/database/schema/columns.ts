import { customType } from 'drizzle-orm/pg-core';

/** A `timestamptz` that is an ISO 8601 UTC string in TypeScript, as it is in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});
