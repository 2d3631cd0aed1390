import {
  type LinkOption,
  listCertificateOptions,
  listComponentOptions,
  listDoorOptions,
} from '@/src/database/repositories/link-options';
import {
  findLinkedRecords,
  type LinkedRecords,
  type RecordLinks,
} from '@/src/database/repositories/linked-records';
import { components, documents, doors } from '@/src/database/schema/records';

import { useDatabaseQuery } from './useDatabaseQuery';

const OPTION_SOURCES = {
  door: { table: doors, listOptions: listDoorOptions },
  component: { table: components, listOptions: listComponentOptions },
  certificate: { table: documents, listOptions: listCertificateOptions },
};

export function useLinkOptions(propertyId: string, kind: keyof typeof OPTION_SOURCES): LinkOption[] {
  const { table, listOptions } = OPTION_SOURCES[kind];
  const query = useDatabaseQuery({
    key: ['linkOptions', propertyId, kind],
    tables: [table],
    read: (executor) => listOptions(executor, propertyId),
  });
  return query.data ?? [];
}

export function useLinkedRecords({ doorId, componentId, certificateId }: RecordLinks): LinkedRecords {
  const links = { doorId, componentId, certificateId };
  const query = useDatabaseQuery({
    key: ['linkedRecords', links],
    tables: [doors, components, documents],
    read: (executor) => findLinkedRecords(executor, links),
  });
  return query.data ?? {};
}
