import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colorTokens, getTint, radiusScale, sizeScale, spacingScale, type Tone } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  message: string;
  tone: Tone;
  icon: IconName;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

export function NoticeBanner({ message, tone, icon, action, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const toneStyle = {
    backgroundColor: getTint(colorTokens[tone]),
    borderColor: getTint(colorTokens[tone], 0.35),
  };
  return (
    <View role="alert" style={[styles.banner, toneStyle]}>
      <Icon name={icon} size="medium" color={tone} />
      <AppText variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color={tone}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {onDismiss && (
        <Touchable
          aria-label={t('common.dismiss')}
          onPress={onDismiss}
          style={[styles.action, styles.dismiss]}
        >
          <Icon name="x" size="medium" color="secondary" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    paddingHorizontal: 14,
    borderRadius: radiusScale.input,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: spacingScale.md },
  action: {
    minWidth: sizeScale.touchTarget,
    minHeight: sizeScale.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -spacingScale.md },
});
