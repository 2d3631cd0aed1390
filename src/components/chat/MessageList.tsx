import { Chat, type MessageType } from '@flyerhq/react-native-chat-ui';
import dayjs from 'dayjs';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessagePage, MessageWithPhoto } from '@/src/database/repositories/messages';
import { buildThread, type ThreadEntry } from '@/src/domain/messages';
import { useCurrentUser } from '@/src/hooks/useSession';
import { formatRelativeDay } from '@/src/i18n/format';
import { spacingScale } from '@/src/theme/tokens';

import { chatTheme } from './chat-theme';
import { MessageBubble } from './MessageBubble';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { PillButton } from '../ui/PillButton';

type Entry = ThreadEntry<MessageWithPhoto>;

type Props = {
  page: MessagePage;
  emptyMessage: string;
  composer: ReactNode;
  getAuthorName: (message: MessageWithPhoto) => string;
  onPress: (message: MessageWithPhoto) => void;
  onLongPress: (message: MessageWithPhoto) => void;
  onLoadOlder: () => void;
};

function buildChatMessage({ message, dayStartMs }: Entry): MessageType.Text {
  // With exact times, chat-ui would repeat the day's header after every gap of 15 minutes.
  return {
    type: 'text',
    id: message.id,
    author: { id: message.authorId },
    text: message.body,
    createdAt: dayStartMs,
  };
}

export function MessageList({
  page,
  emptyMessage,
  composer,
  getAuthorName,
  onPress,
  onLongPress,
  onLoadOlder,
}: Props): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const entries = buildThread(page.messages);

  function getEntry({ id }: MessageType.Any): Entry {
    const entry = entries.find(({ message }) => message.id === id);
    if (!entry) {
      throw new Error(`Message ${id} is not in the loaded page`);
    }
    return entry;
  }

  function renderBubble(entry: Entry, text: ReactNode): ReactElement {
    return (
      <MessageBubble
        entry={entry}
        authorName={getAuthorName(entry.message)}
        isOwn={entry.message.authorId === user.id}
      >
        {text}
      </MessageBubble>
    );
  }

  // chat-ui's own empty state reverses only the vertical axis, while Android inverts a list on both.
  const emptyState = (
    <View style={styles.empty}>
      <Icon name="message-circle" size="display" color="tertiary" />
      <AppText color="tertiary" isCentered>
        {emptyMessage}
      </AppText>
    </View>
  );

  // chat-ui skips `onEndReached` when one fling reaches the very end of the list.
  const loadOlderButton = page.hasOlderMessages ? (
    <PillButton label={t('tickets.chat.showOlder')} variant="link" onPress={onLoadOlder} />
  ) : null;

  return (
    <Chat
      theme={chatTheme}
      user={{ id: user.id }}
      messages={entries.map(buildChatMessage)}
      usePreviewData={false}
      isLastPage={!page.hasOlderMessages}
      customDateHeaderText={(dayStartMs) => formatRelativeDay(dayjs(dayStartMs).toISOString())}
      customBottomComponent={() => composer}
      renderBubble={({ message, child }) => renderBubble(getEntry(message), child)}
      flatListProps={{
        ListEmptyComponent: emptyState,
        ListFooterComponent: loadOlderButton,
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: styles.content,
      }}
      onEndReached={async () => onLoadOlder()}
      onMessagePress={(message) => onPress(getEntry(message).message)}
      onMessageLongPress={(message) => onLongPress(getEntry(message).message)}
      // Required, but only the built-in composer calls it.
      onSendPress={() => undefined}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so a short thread starts at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end' },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.xxl,
  },
});
