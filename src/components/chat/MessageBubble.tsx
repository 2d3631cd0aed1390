import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MessageWithPhoto } from '@/src/database/repositories/messages';
import type { ThreadEntry } from '@/src/domain/messages';
import { formatTimeOfDay, joinDetails } from '@/src/i18n/format';
import { colorTokens, getTint, radiusScale, spacingScale } from '@/src/theme/tokens';

import { MessageStatus } from './MessageStatus';
import { PhotoImage } from '../photos/PhotoImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';

const TAIL_RADIUS = 6;

type Props = {
  entry: ThreadEntry<MessageWithPhoto>;
  authorName: string;
  isOwn: boolean;
  /** The message's text. */
  children: ReactNode;
};

export function MessageBubble({ entry, authorName, isOwn, children }: Props): ReactElement {
  const { message, isFirstInGroup, isLastInGroup } = entry;
  return (
    <View style={styles.row}>
      {!isOwn && (
        <View style={!isLastInGroup && styles.hiddenAvatar}>
          <InitialsAvatar name={authorName} size="small" />
        </View>
      )}
      <View style={[styles.content, isOwn && styles.ownContent]}>
        {isFirstInGroup && (
          <AppText variant="caption" color="tertiary">
            {joinDetails(!isOwn && authorName, formatTimeOfDay(message.sentAt))}
          </AppText>
        )}
        {message.photo && <PhotoImage photo={message.photo} style={styles.photo} />}
        {!message.photo && message.photoId !== null && (
          <View style={[styles.photo, styles.missingPhoto]}>
            <Icon name="image" color="tertiary" />
          </View>
        )}
        {message.body !== '' && (
          <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}>{children}</View>
        )}
        <MessageStatus message={message} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacingScale.sm },
  hiddenAvatar: { opacity: 0 },
  content: { flexShrink: 1, alignItems: 'flex-start', gap: spacingScale.xs },
  ownContent: { alignItems: 'flex-end', marginRight: spacingScale.xs },
  photo: { width: 200, height: 150, borderRadius: radiusScale.card },
  missingPhoto: { alignItems: 'center', justifyContent: 'center', backgroundColor: colorTokens.raised },
  bubble: { maxWidth: '100%', borderRadius: radiusScale.card },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderWidth: 1,
    borderColor: getTint(colorTokens.action, 0.3),
    backgroundColor: getTint(colorTokens.action, 0.2),
  },
  otherBubble: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colorTokens.raised },
});
