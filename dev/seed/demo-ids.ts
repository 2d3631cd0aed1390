import { v5 as generateUuidV5 } from 'uuid';

import type { WritableEntity } from '@/server/src/rules/enums';

const DEMO_ID_NAMESPACE = 'b3c1f0de-52a7-4c0e-8d36-7a94e1c25f08';

/** Derives a demo record's id from its name, title or label, so that seed files and screenshots can refer to it. */
export function getDemoId(entity: WritableEntity, name: string): string {
  return generateUuidV5(`${entity}:${name}`, DEMO_ID_NAMESPACE);
}

export const BLOCK_A_ID = getDemoId('property', 'Block A');
export const SCHOOL_ID = getDemoId('property', 'Schulhaus Lindenhof');
export const RESIDENCE_ID = getDemoId('property', 'Résidence du Lac');
