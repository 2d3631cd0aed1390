import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MessageWithPhoto } from '@/src/database/repositories/messages';
import { isEditedMessage } from '@/src/domain/messages';
import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const APPEARANCE_BY_STATUS = {
  failed: { labelKey: 'photos.uploadFailed', icon: 'alert-circle', color: 'critical' },
  pending: { labelKey: 'common.pending', icon: 'clock', color: 'tertiary' },
  edited: { labelKey: 'tickets.chat.edited', icon: 'edit-2', color: 'tertiary' },
} as const;

type Props = { message: MessageWithPhoto };

function getStatus(message: MessageWithPhoto): keyof typeof APPEARANCE_BY_STATUS | null {
  if (message.photo?.uploadState === 'failed') {
    return 'failed';
  }
  if (message.isPending || message.photo?.uploadState === 'pending') {
    return 'pending';
  }
  return isEditedMessage(message) ? 'edited' : null;
}

/** Renders nothing for a delivered message that was never edited. */
export function MessageStatus({ message }: Props): ReactElement | null {
  const { t } = useTranslation();
  const status = getStatus(message);
  if (status === null) {
    return null;
  }
  const { labelKey, icon, color } = APPEARANCE_BY_STATUS[status];
  return (
    <View style={styles.status}>
      <Icon name={icon} size="small" color={color} />
      <AppText variant="caption" color={color}>
        {t(labelKey)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
