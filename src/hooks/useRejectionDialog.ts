import { router } from 'expo-router';
import { useEffect } from 'react';

import type { AppRuntime } from '@/src/application/app-runtime';
import { listUnexplainedItems, type NotSavedItem } from '@/src/database/repositories/not-saved-items';
import { markRejectedChangesExplained } from '@/src/database/repositories/rejected-changes';
import { i18n } from '@/src/i18n';
import { formatRecordName } from '@/src/i18n/format-record';
import { formatRejectionReason } from '@/src/i18n/format-rejection';
import { playErrorHaptic } from '@/src/services/haptics';
import { createCoalescedTask } from '@/src/sync/coalesced-task';

import { type DialogOptions, type Feedback, useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

/** Entries are rejected during a cycle and files one by one, so a batch is complete only once those have ended. */
async function listCompleteBatch({ database, syncStatusStore }: AppRuntime): Promise<NotSavedItem[]> {
  const { isCycleRunning, rejectedChangeCount, pendingUploadCount } = syncStatusStore.getState();
  if (isCycleRunning || rejectedChangeCount === 0) {
    return [];
  }
  const items = await database.runTransaction(listUnexplainedItems);
  const hasOnlyFiles = items.every((item) => item.entries.length === 0);
  return hasOnlyFiles && pendingUploadCount > 0 ? [] : items;
}

function buildDialogOptions(items: NotSavedItem[]): DialogOptions {
  const [name] = items.map((item) => formatRecordName(item.entity, item.snapshot));
  const reasons = new Set(items.map(formatRejectionReason));
  return {
    title: i18n.t('sync.notSaved.dialogTitle', { count: items.length }),
    message: [...reasons, i18n.t('sync.notSaved.dialogMessage', { count: items.length, name })].join('\n\n'),
    confirmLabel: i18n.t('sync.notSaved.review'),
    cancelLabel: i18n.t('sync.notSaved.later'),
  };
}

async function explainRejections(runtime: AppRuntime, { showDialog }: Feedback): Promise<void> {
  const items = await listCompleteBatch(runtime);
  if (items.length === 0) {
    return;
  }
  playErrorHaptic();
  const isConfirmed = await showDialog(buildDialogOptions(items));
  const recordIds = items.map((item) => item.recordId);
  await markRejectedChangesExplained(runtime.database, recordIds);
  if (isConfirmed) {
    router.navigate('/not-saved');
  }
}

/** Explains each batch of rejected changes in one dialog. Call it once, above the signed-in screens. */
export function useRejectionDialog(): void {
  const runtime = useRuntime();
  const feedback = useFeedback();

  useEffect(() => {
    const task = createCoalescedTask(() => explainRejections(runtime, feedback));
    void task.requestRun();
    return runtime.syncStatusStore.subscribe(() => void task.requestRun());
  }, [runtime, feedback]);
}
