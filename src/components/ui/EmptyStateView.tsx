import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';

type Props = {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
  action?: { label: string; icon?: IconName; variant?: 'primary' | 'secondary'; onPress: () => void };
  secondaryAction?: { label: string; icon: IconName; onPress: () => void };
};

export function EmptyStateView({
  title,
  message,
  icon,
  illustration,
  action,
  secondaryAction,
}: Props): ReactElement {
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconFrame}>
          <Icon name={icon} size="display" color="tertiary" />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="secondary" isCentered>
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.actions}>
          <PillButton {...action} />
          {secondaryAction && <PillButton variant="link" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.page,
    padding: spacingScale.page,
  },
  iconFrame: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.summary,
    borderWidth: 1,
    borderColor: colorTokens.cardBorder,
    backgroundColor: colorTokens.glassFill,
  },
  texts: { gap: spacingScale.sm, maxWidth: 310 },
  actions: { alignItems: 'center', gap: spacingScale.xs },
});
