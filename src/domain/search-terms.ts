import { foldText, normalizeText } from '@/server/src/rules/text';

export function splitSearchTerms(searchText: string): string[] {
  return foldText(normalizeText(searchText))
    .split(/\s+/)
    .filter((term) => term !== '');
}

/** Whether `text` contains every term of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return splitSearchTerms(searchText).every((term) => foldText(text).includes(term));
}
