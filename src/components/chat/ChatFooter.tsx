import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageWithPhoto } from '@/src/database/repositories/messages';
import type { TicketView } from '@/src/database/repositories/tickets';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useSyncStatus } from '@/src/hooks/useSyncStatus';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { MessageComposer } from './MessageComposer';
import { MessageEditor } from './MessageEditor';
import { UploadFailureNotice } from '../photos/UploadFailureNotice';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';

type Props = {
  ticket: TicketView;
  messages: readonly MessageWithPhoto[];
  editedMessage: MessageWithPhoto | null;
  onCloseEditor: () => void;
};

export function ChatFooter({ ticket, messages, editedMessage, onCloseEditor }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const footerStyle = [styles.footer, { paddingBottom: useBottomInset() }];

  if (ticket.isDerived) {
    return (
      <View style={footerStyle}>
        <NoticeBanner tone="neutral" icon="upload-cloud" message={t('tickets.readOnlyUntilSynced')} />
      </View>
    );
  }
  return (
    <View style={footerStyle}>
      <UploadFailureNotice photos={messages.flatMap((message) => message.photo ?? [])} />
      {!isOnline && (
        <AppText variant="caption" color="caution" isCentered>
          {t('tickets.chat.offline')}
        </AppText>
      )}
      {editedMessage ? (
        <MessageEditor message={editedMessage} onClose={onCloseEditor} />
      ) : (
        <MessageComposer ticket={ticket} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacingScale.sm,
    paddingTop: spacingScale.md,
    paddingHorizontal: spacingScale.page,
    borderTopWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.page,
  },
});
