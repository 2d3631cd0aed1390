import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canDeleteRecord, canEditRecord } from '@/server/src/rules/permissions';
import type { RowByEntity } from '@/src/database/schema/records';
import { getEditPath } from '@/src/domain/routes';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { navigateBack } from '../layout/navigate-back';
import { MenuButton } from '../ui/MenuButton';

type Props = { document: RowByEntity['document'] };

export function DocumentMenu({ document }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  const deleteDocument = useDeleteAction({
    entity: 'document',
    record: document,
    name: document.title,
    onDeleted: navigateBack,
  });

  return (
    <MenuButton
      title={document.title}
      actions={[
        canEditRecord(actor, 'document', document) && {
          label: t('documents.edit'),
          icon: 'edit-2',
          onPress: () => router.navigate(getEditPath(document.propertyId, 'document', document.id)),
        },
        canDeleteRecord(actor, 'document', document) && {
          label: t('documents.delete'),
          icon: 'trash-2',
          isDestructive: true,
          onPress: deleteDocument.run,
        },
      ]}
    />
  );
}
