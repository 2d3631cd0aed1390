import type { WritableEntity } from '@/server/src/rules/enums';

import type { IconName } from '../ui/Icon';

export const ENTITY_ICONS: Record<WritableEntity, IconName> = {
  property: 'home',
  membership: 'user',
  measure: 'shield',
  photo: 'image',
  document: 'file-text',
  component: 'box',
  zone: 'grid',
  door: 'door',
  keyGroup: 'key',
  keyGroupAccess: 'unlock',
  reminder: 'bell',
  inspection: 'check-square',
  ticket: 'message-square',
  message: 'message-circle',
};
