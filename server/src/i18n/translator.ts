import { createInstance, type TFunction } from 'i18next';

import type { Locale } from '../rules/enums.ts';
import { de } from './locales/de/index.ts';
import { en } from './locales/en/index.ts';
import { fr } from './locales/fr/index.ts';
import { it } from './locales/it/index.ts';

type Resources = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'mail';
    resources: Resources;
  }
}

const resources: Record<Locale, Resources> = { en, de, fr, it };

const i18n = createInstance();
// The output is plain text, never HTML, so values are not escaped.
void i18n.init({ resources, initAsync: false, fallbackLng: 'en', interpolation: { escapeValue: false } });

export function getTranslator<Namespace extends keyof Resources>(
  locale: Locale,
  namespace: Namespace,
): TFunction<Namespace> {
  return i18n.getFixedT(locale, namespace);
}
