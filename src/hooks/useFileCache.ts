import { useTranslation } from 'react-i18next';

import { deviceValues } from '@/src/database/schema/device-values';
import { keepOfflineMarks, localFiles } from '@/src/database/schema/local-files';
import { type CacheUsage, clearFileCache, getCacheUsage, setCacheLimit } from '@/src/sync/files/file-cache';

import { type Action, useAction } from './useAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useFeedback } from './useFeedback';
import { useRuntime } from './useRuntime';

type FileCache = { usage: CacheUsage | undefined; setLimit: Action<number>; clearCache: Action };

export function useFileCache(): FileCache {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showDialog } = useFeedback();
  const query = useDatabaseQuery({
    key: ['cacheUsage'],
    tables: [localFiles, keepOfflineMarks, deviceValues],
    read: getCacheUsage,
  });
  const setLimit = useAction((limitBytes: number) => setCacheLimit(runtime, limitBytes));

  const clearCache = useAction(async () => {
    const isConfirmed = await showDialog({
      title: t('settings.clearCacheTitle'),
      message: t('settings.clearCacheMessage'),
      confirmLabel: t('settings.clearCache'),
    });
    if (isConfirmed) {
      await clearFileCache(runtime);
    }
  });

  return { usage: query.data, setLimit, clearCache };
}
