import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Actor, canEditRecord } from '@/server/src/rules/permissions';
import type { MessageRow } from '@/src/database/repositories/messages';
import { getMessageExcerpt } from '@/src/domain/messages';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useFeedback } from '@/src/hooks/useFeedback';

import { type MenuAction, MenuSheet } from '../ui/MenuSheet';

type Props = { message: MessageRow; actor: Actor; onEdit: () => void; onClose: () => void };

/** For a message that `actor` may delete. */
export function MessageMenu({ message, actor, onEdit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const name = getMessageExcerpt(message.body) || t('terms.entity.photo');
  const deleteMessage = useDeleteAction({
    entity: 'message',
    record: message,
    name,
    message: t('tickets.deletePermanently'),
    onDeleted: () => showToast(t('tickets.chat.deleted')),
  });
  const editAction: MenuAction = { label: t('tickets.chat.edit'), icon: 'edit-2', onPress: onEdit };
  const deleteAction: MenuAction = {
    label: t('tickets.chat.delete'),
    icon: 'trash-2',
    isDestructive: true,
    onPress: deleteMessage.run,
  };
  const canEdit = message.body !== '' && canEditRecord(actor, 'message', message);

  return (
    <MenuSheet
      title={name}
      actions={canEdit ? [editAction, deleteAction] : [deleteAction]}
      onClose={onClose}
    />
  );
}
