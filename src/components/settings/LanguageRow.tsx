import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Locale, LOCALES } from '@/server/src/rules/enums';
import { useLanguagePreference } from '@/src/hooks/useLanguage';

import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { OptionSheet } from '../ui/OptionSheet';

/** Each language is named in itself, so that its speakers find it whatever the current language is. */
const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
};

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const { preferredLocale, setPreferredLocale } = useLanguagePreference();
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('settings.deviceLanguage') },
    ...LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
  ];

  return (
    <>
      <ItemRow
        title={t('settings.language')}
        subtitle={options.find(({ value }) => value === preferredLocale)?.label}
        leading={<IconTile icon="globe" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('settings.language')}
          options={options}
          value={preferredLocale}
          onSelect={setPreferredLocale}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
