import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { type Locale, LOCALES } from '@/server/src/rules/enums';

import { deMessages } from './locales/de';
import { enMessages } from './locales/en';
import { frMessages } from './locales/fr';
import { itMessages } from './locales/it';

type Resource = { translation: typeof enMessages };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: Resource;
  }
}

/** The annotation turns a key that is missing from a translation into a type error. */
const resources: Record<Locale, Resource> = {
  en: { translation: enMessages },
  de: { translation: deMessages },
  fr: { translation: frMessages },
  it: { translation: itMessages },
};

function isLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

/** Returns the first supported language in the device's preference list. */
export function findSupportedLocale(deviceLocales: readonly { languageCode: string | null }[]): Locale {
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find(isLocale) ?? 'en';
}

export const i18n = createInstance({
  resources,
  lng: findSupportedLocale(getLocales()),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
void i18n.use(initReactI18next).init();

export function getCurrentLocale(): Locale {
  return isLocale(i18n.language) ? i18n.language : 'en';
}
