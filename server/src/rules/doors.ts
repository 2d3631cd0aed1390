/** UUID v5 namespace of `keyGroupAccess` ids. Stored ids depend on it, so it never changes. */
export const KEY_GROUP_ACCESS_NAMESPACE = '6f1b7c52-3d0e-4a89-9c47-52e8a1d4b6f3';

type CompartmentPair = { compartmentAId: string | null; compartmentBId: string | null };

/** Returns the UUID v5 name of a locking-plan cell, so that all devices edit the same record. */
export function getKeyGroupAccessName(keyGroupId: string, doorId: string): string {
  return `${keyGroupId}:${doorId}`;
}

/** A door links two different fire compartments, or none. */
export function validateCompartmentPair({
  compartmentAId,
  compartmentBId,
}: CompartmentPair): 'invalid_compartment_pair' | null {
  const hasNone = compartmentAId === null && compartmentBId === null;
  const hasTwo = compartmentAId !== null && compartmentBId !== null && compartmentAId !== compartmentBId;
  return hasNone || hasTwo ? null : 'invalid_compartment_pair';
}

/** A door's own key group has access regardless of `isGranted`. */
export function hasDoorAccess(
  door: { keyGroupId: string | null },
  keyGroupId: string,
  isGranted: boolean,
): boolean {
  return isGranted || door.keyGroupId === keyGroupId;
}
