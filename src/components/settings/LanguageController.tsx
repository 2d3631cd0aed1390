import { useAppliedLanguage } from '@/src/hooks/useLanguage';

/** A component of its own, so that each sync does not render the layout again. */
export function LanguageController(): null {
  useAppliedLanguage();
  return null;
}
