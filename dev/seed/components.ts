import { BLOCK_A_ID, getDemoId } from './demo-ids';
import { getRelativeDate } from './relative-dates';
import type { DemoUsers } from './users';
import { createRecords } from '../api/records';

const FIRE_DAMPER = { kind: 'Fire damper', manufacturer: 'Muster Lufttechnik AG' };
const EMERGENCY_LIGHTING = { kind: 'Emergency lighting', manufacturer: 'Exemple Lumière SA' };
const EXTINGUISHER = { kind: 'Extinguisher', manufacturer: 'Beispiel Löschtechnik GmbH' };

const COMPONENTS = [
  { ...FIRE_DAMPER, name: 'FD-1', location: '1. UG, plant room' },
  {
    ...FIRE_DAMPER,
    name: 'FD-2',
    location: '1. UG, car park',
    certificateId: getDemoId('document', 'Fire damper FD-2'),
  },
  { ...FIRE_DAMPER, name: 'FD-3', location: 'EG, kitchen' },
  { ...FIRE_DAMPER, name: 'FD-4', location: '1. OG, server room' },
  { ...EMERGENCY_LIGHTING, name: 'Lights, stairwell north', location: 'All landings' },
  { ...EMERGENCY_LIGHTING, name: 'Lights, stairwell south', location: 'All landings' },
  { ...EMERGENCY_LIGHTING, name: 'Lights, car park', location: '1. UG' },
  { ...EXTINGUISHER, name: 'FE-1', location: '1. UG, plant room' },
  { ...EXTINGUISHER, name: 'FE-2', location: 'EG, kitchen' },
  { ...EXTINGUISHER, name: 'FE-3', location: '1. OG, server room' },
  { ...EXTINGUISHER, name: 'FE-4', location: '2. OG, archive' },
  {
    name: 'Fire alarm panel',
    kind: 'Fire alarm system',
    manufacturer: 'Esempio Sicurezza SA',
    location: 'EG, main entrance',
  },
  {
    name: 'SV-1',
    kind: 'Smoke vent',
    manufacturer: 'Muster Lufttechnik AG',
    location: 'DG, stairwell north',
  },
];

export async function seedComponents({ owner }: DemoUsers): Promise<void> {
  const components = COMPONENTS.map((component, index) => ({
    ...component,
    id: getDemoId('component', component.name),
    installedOn: getRelativeDate(-1400 + index * 12),
  }));
  await createRecords(owner, BLOCK_A_ID, 'component', components);
}
