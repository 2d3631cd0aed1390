import { useLocales } from 'expo-localization';
import { useEffect } from 'react';
import { z } from 'zod';

import { type Locale, LOCALES } from '@/server/src/rules/enums';
import { logUnexpectedError } from '@/src/api/errors';
import { updateProfile } from '@/src/application/session';
import {
  deleteDeviceValue,
  findDeviceValue,
  setDeviceValue,
} from '@/src/database/repositories/device-values';
import { deviceValues } from '@/src/database/schema/device-values';
import { findSupportedLocale, i18n } from '@/src/i18n';

import { useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';
import { useSession } from './useSession';
import { useSyncStatus } from './useSyncStatus';

const PREFERRED_LOCALE = { key: 'preferredLocale', schema: z.enum(LOCALES) };

type LanguagePreference = {
  /** Null follows the device; undefined while loading. */
  preferredLocale: Locale | null | undefined;
  setPreferredLocale: (locale: Locale | null) => void;
};

export function useLanguagePreference(): LanguagePreference {
  const { database } = useRuntime();
  const query = useDatabaseQuery({
    key: ['preferredLocale'],
    tables: [deviceValues],
    read: (executor) => findDeviceValue(executor, PREFERRED_LOCALE),
  });
  const { run } = useAction((locale: Locale | null) =>
    locale
      ? setDeviceValue(database, PREFERRED_LOCALE, locale)
      : deleteDeviceValue(database, PREFERRED_LOCALE),
  );
  return { preferredLocale: query.data, setPreferredLocale: run };
}

/** Applies the preferred or the device's language to the app, and to the account for its e-mails. */
export function useAppliedLanguage(): void {
  const runtime = useRuntime();
  const { status, user } = useSession();
  const lastSyncedAt = useSyncStatus((syncStatus) => syncStatus.lastSyncedAt);
  const deviceLocale = findSupportedLocale(useLocales());
  const { preferredLocale } = useLanguagePreference();
  const locale = preferredLocale === null ? deviceLocale : preferredLocale;
  const isAccountOutdated = status === 'signedIn' && locale !== undefined && user.locale !== locale;

  useEffect(() => {
    if (locale && locale !== i18n.language) {
      void i18n.changeLanguage(locale);
    }
  }, [locale]);

  // `lastSyncedAt` repeats a request that failed offline once the server is reachable again.
  useEffect(() => {
    if (isAccountOutdated) {
      updateProfile(runtime, { locale }).catch(logUnexpectedError);
    }
  }, [runtime, isAccountOutdated, locale, lastSyncedAt]);
}
