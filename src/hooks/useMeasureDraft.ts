import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { logUnexpectedError } from '@/src/api/errors';
import {
  deleteMeasureDraft,
  findMeasureDraft,
  type MeasureDraftKey,
  saveMeasureDraft,
} from '@/src/database/repositories/measure-drafts';
import { deviceValues } from '@/src/database/schema/device-values';
import { isSameValue } from '@/src/domain/field-values';
import type { MeasureDraft, MeasureFormValues } from '@/src/domain/measure-form';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useRuntime } from './useRuntime';

export function useMeasureDraft(key: MeasureDraftKey): UseQueryResult<{ draft: MeasureDraft | null }> {
  return useDatabaseQuery({
    key: ['measureDraft', key],
    tables: [deviceValues],
    read: async (executor) => ({ draft: await findMeasureDraft(executor, key) }),
  });
}

/** Stores every change at once, because the system can end the app without notice. */
export function useMeasureDraftAutosave(
  { watch, getValues }: UseFormReturn<MeasureFormValues>,
  key: MeasureDraftKey,
  baseValues: MeasureFormValues,
): void {
  const { database } = useRuntime();
  const storeDraft = useEffectEvent(() => {
    const values = getValues();
    return isSameValue(values, baseValues)
      ? deleteMeasureDraft(database, key)
      : saveMeasureDraft(database, key, { values, baseValues });
  });

  useEffect(() => watch(() => storeDraft().catch(logUnexpectedError)).unsubscribe, [watch]);
}
