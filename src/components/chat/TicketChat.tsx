import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { type Actor, canDeleteRecord, canEditRecord } from '@/server/src/rules/permissions';
import type { MessageWithPhoto } from '@/src/database/repositories/messages';
import type { TicketView } from '@/src/database/repositories/tickets';
import { useBottomInset } from '@/src/hooks/useBottomInset';
import { useMessageAuthorNames, useMessages, useReadMark, useTicketRoom } from '@/src/hooks/useMessages';
import { useRowLimit } from '@/src/hooks/useRowLimit';
import { spacingScale } from '@/src/theme/tokens';

import { ChatFooter } from './ChatFooter';
import { MessageList } from './MessageList';
import { MessageMenu } from './MessageMenu';
import { PhotoViewer } from '../photos/PhotoViewer';
import { QueryContent } from '../ui/QueryContent';

type Props = { ticket: TicketView; actor: Actor };

/** Must be a direct child of the screen's root, because the keyboard overlap is measured from there. */
export function TicketChat({ ticket, actor }: Props): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const getAuthorName = useMessageAuthorNames(ticket.scopeId);
  const { limit, loadMore } = useRowLimit();
  const query = useMessages(ticket.id, limit);
  const [menuMessage, setMenuMessage] = useState<MessageWithPhoto | null>(null);
  const [editedMessage, setEditedMessage] = useState<MessageWithPhoto | null>(null);
  const [viewedMessage, setViewedMessage] = useState<MessageWithPhoto | null>(null);
  useTicketRoom(ticket.id);
  useReadMark(ticket.id, query.data?.messages ?? []);

  function openMenu(message: MessageWithPhoto): void {
    if (editedMessage === null && canDeleteRecord(actor, 'message', message)) {
      setMenuMessage(message);
    }
  }

  function handlePress(message: MessageWithPhoto): void {
    if (message.photo) {
      setViewedMessage(message);
    } else if (canEditRecord(actor, 'message', message)) {
      openMenu(message);
    }
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={spacingScale.md - bottomInset}
      style={styles.chat}
    >
      <QueryContent query={query}>
        {(page) => (
          <MessageList
            page={page}
            emptyMessage={t(`tickets.chat.empty.${ticket.kind}`)}
            composer={
              <ChatFooter
                ticket={ticket}
                messages={page.messages}
                editedMessage={editedMessage}
                onCloseEditor={() => setEditedMessage(null)}
              />
            }
            getAuthorName={getAuthorName}
            onPress={handlePress}
            onLongPress={openMenu}
            onLoadOlder={() => loadMore(page.messages.length)}
          />
        )}
      </QueryContent>
      {menuMessage && (
        <MessageMenu
          message={menuMessage}
          actor={actor}
          onEdit={() => setEditedMessage(menuMessage)}
          onClose={() => setMenuMessage(null)}
        />
      )}
      {viewedMessage?.photo && (
        <PhotoViewer
          photos={[viewedMessage.photo]}
          getAuthorName={() => getAuthorName(viewedMessage)}
          onClose={() => setViewedMessage(null)}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1 },
});
