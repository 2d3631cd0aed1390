import { componentRules } from './entities/component.ts';
import { documentRules } from './entities/document.ts';
import { doorRules } from './entities/door.ts';
import { inspectionRules } from './entities/inspection.ts';
import { keyGroupAccessRules } from './entities/key-group-access.ts';
import { keyGroupRules } from './entities/key-group.ts';
import { measureRules } from './entities/measure.ts';
import { membershipRules } from './entities/membership.ts';
import { messageRules } from './entities/message.ts';
import { photoRules } from './entities/photo.ts';
import { propertyRules } from './entities/property.ts';
import { reminderRules } from './entities/reminder.ts';
import { ticketRules } from './entities/ticket.ts';
import { zoneRules } from './entities/zone.ts';
import type { EntityRules } from './entity-rules.ts';
import type { WritableEntity } from '../../../rules/enums.ts';

export const rulesByEntity: { [E in WritableEntity]: EntityRules<E> } = {
  property: propertyRules,
  membership: membershipRules,
  measure: measureRules,
  photo: photoRules,
  document: documentRules,
  component: componentRules,
  zone: zoneRules,
  door: doorRules,
  keyGroup: keyGroupRules,
  keyGroupAccess: keyGroupAccessRules,
  reminder: reminderRules,
  inspection: inspectionRules,
  ticket: ticketRules,
  message: messageRules,
};
