import { foldText } from './text.ts';

const PADDED_DIGIT_COUNT = 10;
const ATTIC_LEVEL = 1000;
const UNKNOWN_LEVEL = 2000;
const EMPTY_LEVEL = 3000;

const BASEMENT_PATTERN = /\b(ug|untergeschoss|keller|ss|sous-sol|interrato|basement)\b/;
/** Matches `-1`, `Niveau −2`, `U1` and `B2`. */
const BASEMENT_NUMBER_PATTERN = /(^|\s)[-−–]\d|^[ub] ?\d/i;
const GROUND_PATTERN = /\b(eg|erdgeschoss|parterre|rez|rdc|pt|pianterreno|terra|gf|ground)\b/;
const ATTIC_PATTERN = /\b(dg|dach|dachgeschoss|attika|combles|attique|toiture|sottotetto|tetto|attic|roof)\b/;

/** Returns a key whose code-unit order is the natural order of labels: T2 before T10. */
export function getLabelSortKey(label: string): string {
  return foldText(label).replace(/\d+/g, (digits) => digits.padStart(PADDED_DIGIT_COUNT, '0'));
}

export function compareLabels(firstLabel: string, secondLabel: string): number {
  const firstKey = getLabelSortKey(firstLabel);
  const secondKey = getLabelSortKey(secondLabel);
  return Number(firstKey > secondKey) - Number(firstKey < secondKey);
}

/** Returns the physical level of a floor name: -2 for `2. UG`, 0 for `EG`. Unknown and empty names sort last. */
export function getFloorLevel(floor: string): number {
  if (floor === '') {
    return EMPTY_LEVEL;
  }
  const digits = /\d+/.exec(floor)?.[0];
  const words = foldText(floor).replace(/\d+/g, ' ');
  if (BASEMENT_PATTERN.test(words) || BASEMENT_NUMBER_PATTERN.test(floor)) {
    return -Number(digits ?? 1);
  }
  if (GROUND_PATTERN.test(words)) {
    return 0;
  }
  if (ATTIC_PATTERN.test(words)) {
    return ATTIC_LEVEL;
  }
  if (digits !== undefined) {
    return Number(digits);
  }
  return /\b(og|obergeschoss|etage|piano)\b/.test(words) ? 1 : UNKNOWN_LEVEL;
}

export function compareFloors(firstFloor: string, secondFloor: string): number {
  return getFloorLevel(firstFloor) - getFloorLevel(secondFloor) || compareLabels(firstFloor, secondFloor);
}
