import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  canDeleteRecord,
  canEditRecord,
  type ContentEntity,
  type RecordOwnership,
} from '@/server/src/rules/permissions';
import type { RecordKey } from '@/src/application/records';
import { getEditPath, type RoutableEntity } from '@/src/domain/routes';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useFeedback } from '@/src/hooks/useFeedback';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import type { ColorToken } from '@/src/theme/tokens';

import { navigateBack } from '../layout/navigate-back';
import { CircleButton } from '../ui/CircleButton';
import { MenuButton } from '../ui/MenuButton';
import type { MenuAction } from '../ui/MenuSheet';

type Props = {
  entity: RoutableEntity & ContentEntity;
  record: RecordKey & RecordOwnership;
  name: string;
  editLabel: string;
  deleteLabel: string;
  /** When set, deleting shows this explanation and keeps the record. */
  inUseMessage?: string;
  /** They precede the delete action in the menu. */
  otherActions?: MenuAction[];
  fill?: ColorToken;
};

/** The header actions of a record's screen, as far as the role allows them. */
export function EditAndDeleteButtons({
  entity,
  record,
  name,
  editLabel,
  deleteLabel,
  inUseMessage,
  otherActions = [],
  fill,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { showDialog } = useFeedback();
  const { property, actor } = useCurrentProperty();
  const deleteAction = useDeleteAction({ entity, record, name, onDeleted: navigateBack });

  function requestDeletion(): void {
    if (inUseMessage === undefined) {
      deleteAction.run();
    } else {
      void showDialog({ title: t('zones.inUseTitle', { name }), message: inUseMessage });
    }
  }

  return (
    <>
      {canEditRecord(actor, entity, record) && (
        <CircleButton
          icon="edit-2"
          label={editLabel}
          fill={fill}
          onPress={() => router.navigate(getEditPath(property.id, entity, record.id))}
        />
      )}
      {canDeleteRecord(actor, entity, record) && (
        <MenuButton
          title={name}
          fill={fill}
          actions={[
            ...otherActions,
            { label: deleteLabel, icon: 'trash-2', isDestructive: true, onPress: requestDeletion },
          ]}
        />
      )}
    </>
  );
}
