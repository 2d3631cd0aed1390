import type { User } from '@/src/api/generated/types.gen';
import { zUser } from '@/src/api/generated/zod.gen';

import type { QueryExecutor } from '../local-database';
import { findDeviceValue, setDeviceValue } from './device-values';

const STORED_USER = { key: 'session.user', schema: zUser };

/** Returns the user whose data is on the device. */
export function findStoredUser(executor: QueryExecutor): Promise<User | null> {
  return findDeviceValue(executor, STORED_USER);
}

export function saveStoredUser(executor: QueryExecutor, user: User): Promise<void> {
  return setDeviceValue(executor, STORED_USER, user);
}
