import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { isManagerRole } from '@/server/src/rules/permissions';
import type { ImportKind } from '@/src/domain/imports/import-plan';
import { getPropertyPath } from '@/src/domain/routes';

import { useCurrentProperty } from './useProperties';

/** Returns the action that opens the import, or undefined when the role may not import. */
export function useImportAction(
  kind: ImportKind = 'doors',
): { label: string; icon: 'upload'; onPress: () => void } | undefined {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  return isManagerRole(actor.role)
    ? {
        label: t('imports.open'),
        icon: 'upload',
        onPress: () => router.navigate(getPropertyPath(property.id, `import?kind=${kind}`)),
      }
    : undefined;
}
