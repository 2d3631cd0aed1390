import type { DoorPayload } from '@/src/api/generated/types.gen';

export const EMPTY_DOOR: DoorPayload = {
  label: '',
  zoneId: '',
  floor: '',
  room: '',
  compartmentAId: null,
  compartmentBId: null,
  fireRating: '',
  cylinderNo: null,
  keyGroupId: null,
  certificateId: null,
};
