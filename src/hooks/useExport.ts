import { useMutation } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ExportSubject, shareExport } from '@/src/application/exports';
import { countUnsyncedRecords } from '@/src/database/repositories/sync-counts';
import { localFiles } from '@/src/database/schema/local-files';
import { outboxEntries } from '@/src/database/schema/outbox';
import { getCurrentLocale } from '@/src/i18n';
import { getErrorMessage } from '@/src/i18n/error-message';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useCurrentProperty } from './useProperties';
import { useRuntime } from './useRuntime';
import { useToday } from './useToday';

type ExportProgress = { receivedBytes: number; errorMessage: string | null; retry: () => void };

/** Returns undefined while loading. */
export function useUnsyncedCount(propertyId: string): number | undefined {
  return useDatabaseQuery({
    key: ['unsyncedCount', propertyId],
    tables: [outboxEntries, localFiles],
    read: (executor) => countUnsyncedRecords(executor, propertyId),
  }).data;
}

/** Starts the export on mount, and cancels it on unmount. */
export function useExport(subject: ExportSubject, onShared: () => void): ExportProgress {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const today = useToday();
  const { property } = useCurrentProperty();
  const [attemptNumber, setAttemptNumber] = useState(1);
  const [receivedBytes, setReceivedBytes] = useState(0);

  const { mutate, error } = useMutation({
    onMutate: () => setReceivedBytes(0),
    mutationFn: (signal: AbortSignal) =>
      shareExport(runtime, {
        propertyId: property.id,
        subject,
        title: `${today} ${t(`reports.name.${subject.kind}`)} ${subject.kind === 'door' ? subject.door.label : property.name}`,
        locale: getCurrentLocale(),
        timeZone: getCalendars()[0].timeZone,
        signal,
        onProgress: ({ transferredBytes }) => setReceivedBytes(transferredBytes),
      }),
  });
  const startExport = useEffectEvent((signal: AbortSignal) => mutate(signal, { onSuccess: onShared }));

  useEffect(() => {
    const abortController = new AbortController();
    startExport(abortController.signal);
    return () => abortController.abort();
  }, [attemptNumber]);

  return {
    receivedBytes,
    errorMessage: error && getErrorMessage(error),
    retry: () => setAttemptNumber(attemptNumber + 1),
  };
}
