import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type Actor, canDeleteRecord, canEditRecord } from '@/server/src/rules/permissions';
import type { TicketView } from '@/src/database/repositories/tickets';
import { getTicketPath } from '@/src/domain/tickets';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { spacingScale } from '@/src/theme/tokens';

import { TicketSummary } from './TicketSummary';
import { TicketChat } from '../chat/TicketChat';
import { ConflictNotice } from '../history/ConflictNotice';
import { navigateBack } from '../layout/navigate-back';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { MenuButton } from '../ui/MenuButton';

type Props = { ticket: TicketView; actor: Actor; headerAction?: ReactNode };

/** A work or support ticket with its chat. While the keyboard is open, the chat takes the summary's space. */
export function TicketScreen({ ticket, actor, headerAction }: Props): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const deleteTicket = useDeleteAction({
    entity: 'ticket',
    record: ticket,
    name: ticket.title,
    message: ticket.kind === 'support' ? t('tickets.deletePermanently') : undefined,
    onDeleted: navigateBack,
  });
  const canEdit = !ticket.isDerived && canEditRecord(actor, 'ticket', ticket);
  const canDelete = !ticket.isDerived && canDeleteRecord(actor, 'ticket', ticket);

  function openScreen(subpath: 'details' | 'edit'): void {
    router.navigate(`${getTicketPath(ticket)}/${subpath}`);
  }

  const menu = (
    <MenuButton
      title={ticket.title}
      actions={[
        { label: t('tickets.details'), icon: 'info', onPress: () => openScreen('details') },
        canEdit && {
          label: t(`tickets.edit.${ticket.kind}`),
          icon: 'edit-2',
          onPress: () => openScreen('edit'),
        },
        canDelete && {
          label: t(`tickets.delete.${ticket.kind}`),
          icon: 'trash-2',
          isDestructive: true,
          onPress: deleteTicket.run,
        },
      ]}
    />
  );

  return (
    <ScreenContainer>
      <PageHeader
        title={isKeyboardVisible ? ticket.title : undefined}
        actions={
          <>
            {!isKeyboardVisible && headerAction}
            {menu}
          </>
        }
      />
      <View style={[styles.summary, isKeyboardVisible && styles.hidden]}>
        <TicketSummary ticket={ticket} canEdit={canEdit} onOpenDetails={() => openScreen('details')} />
        <ConflictNotice entity="ticket" record={ticket} />
      </View>
      <TicketChat key={ticket.id} ticket={ticket} actor={actor} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacingScale.sm, paddingHorizontal: spacingScale.page },
  hidden: { display: 'none' },
});
