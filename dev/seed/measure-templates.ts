import type { Measure } from '@/src/api/generated/types.gen';

import { getDemoId } from './demo-ids';
import type { IllustrationName } from './illustrations';
import type { DemoUsers } from './users';

/** The fields that demo measures of one kind share. */
export type MeasureTemplate = Partial<Measure> & {
  author: keyof DemoUsers;
  illustrations: IllustrationName[];
};

export const CABLE_SEAL: MeasureTemplate = {
  author: 'trade',
  trade: 'electrical',
  status: 'done',
  description: 'Coated board on both sides, 600 × 400 mm.',
  certificateId: getDemoId('document', 'Soft seal system EI90'),
  illustrations: ['cable-seal', 'open-penetration'],
};

export const PIPE_COLLAR: MeasureTemplate = {
  author: 'manager',
  trade: 'hvac',
  status: 'done',
  description: 'Collars on DN 110 and DN 75, fixed with steel anchors. Annular gap filled with mortar.',
  certificateId: getDemoId('document', 'Pipe collar EI90'),
  illustrations: ['pipe-collars'],
};

export const DAMPER: MeasureTemplate = {
  author: 'manager',
  trade: 'hvac',
  status: 'done',
  description: 'Mortared in on all sides. The actuator closes on the alarm signal.',
  illustrations: ['fire-damper'],
};

export const FIRE_DOOR: MeasureTemplate = {
  author: 'doorInstaller',
  trade: 'doors',
  status: 'done',
  description: 'Frame grouted, gaps of 3–4 mm. The plate is on the hinge side.',
  illustrations: ['fire-door', 'door-closer'],
};

export const DOOR_CLOSER: MeasureTemplate = {
  ...FIRE_DOOR,
  description: 'Closes from 90° in 5 seconds and latches by itself.',
  illustrations: ['door-closer'],
};

export const DETECTOR: MeasureTemplate = {
  author: 'trade',
  trade: 'electrical',
  status: 'done',
  description: 'Optical detector, labelled and tested with aerosol.',
  illustrations: ['smoke-detector'],
};

export const EXIT_SIGN: MeasureTemplate = {
  ...DETECTOR,
  description: 'Permanently lit. The battery lasted the 60-minute test.',
  illustrations: ['exit-sign'],
};

export const EXTINGUISHER: MeasureTemplate = {
  author: 'manager',
  trade: 'fire',
  status: 'done',
  description: 'Wall bracket beside the door, with a sign and a service label.',
  illustrations: ['extinguisher'],
};

export const OPENING: MeasureTemplate = {
  author: 'owner',
  trade: 'construction',
  status: 'planned',
  description: 'Gap in a compartment wall. Seal to EI90 before the next audit.',
  illustrations: ['open-penetration'],
};
