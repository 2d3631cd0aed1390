import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/server/src/rules/limits';
import { deleteRecord, type RecordKey } from '@/src/application/records';
import type { EditableEntity } from '@/src/sync/record-writer';

import { type Action, useAction } from './useAction';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

type DeleteOptions = {
  entity: EditableEntity;
  record: RecordKey;
  name: string;
  /** Replaces the note that the record can be restored. */
  message?: string;
  onDeleted: () => void;
};

/** Asks for confirmation, naming the record, and soft-deletes it. */
export function useDeleteAction({ entity, record, name, message, onDeleted }: DeleteOptions): Action {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();

  return useAction(async () => {
    const isConfirmed = await showDialog({
      title: t('common.deleteTitle', { name }),
      message: message ?? t('common.deleteMessage', { dayCount: RETENTION_DAYS }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRecord(runtime, entity, record);
      onDeleted();
    }
  });
}
