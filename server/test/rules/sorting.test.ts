import { expect, it } from 'vitest';

import { compareFloors, compareLabels, getFloorLevel } from '../../src/rules/sorting.ts';

it.each([
  [['2. UG', '1. UG', 'EG', '1. OG', '2. OG', '10. OG', 'DG', 'Aussen', '']],
  [['2e sous-sol', 'Sous-sol', 'Rez-de-chaussée', '1er étage', '2e étage', 'Combles']],
  [['Piano interrato', 'Piano terra', '1° piano', 'Sottotetto']],
  [['B2', 'B1', 'Ground floor', '1st floor', 'Roof']],
  [['Niveau −2', '-1', '0', '1']],
])('sorts the floors %j from bottom to top', (floors) => {
  expect(floors.toReversed().sort(compareFloors)).toEqual(floors);
});

it('does not read a building letter as a basement', () => {
  expect(getFloorLevel('2. OG Trakt B')).toBe(2);
});

it('sorts labels by their numbers and ignores case', () => {
  expect(['T10', 't3', 'T2', '1.10', '1.2'].sort(compareLabels)).toEqual(['1.2', '1.10', 'T2', 't3', 'T10']);
});
