import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type ColorToken, sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { BadgeRow } from './BadgeRow';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_WIDTH_FOR_TRAILING_BADGES = 380;

type Props = {
  title: string;
  titleColor?: ColorToken;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Pass null for nothing. */
  trailing?: ReactNode;
  /** They replace `trailing`, or follow the subtitle on a narrow screen and with enlarged text. */
  badges?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  testID?: string;
};

export function ItemRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  badges,
  isSelected,
  onPress,
  onLongPress,
  testID,
}: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_TRAILING_BADGES;
  const accessory =
    onPress && trailing === undefined ? (
      <Icon name="chevron-right" size="medium" color="tertiary" />
    ) : (
      trailing
    );
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="tertiary">
            {subtitle}
          </AppText>
        )}
        {badges && isNarrow && <BadgeRow>{badges}</BadgeRow>}
      </View>
      {badges && !isNarrow ? <View style={styles.badges}>{badges}</View> : accessory}
    </>
  );

  return onPress ? (
    <Touchable
      aria-selected={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.row}
      testID={testID}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.md,
    minHeight: sizeScale.row,
    paddingVertical: 10,
  },
  badges: { alignItems: 'flex-end', gap: spacingScale.xs, maxWidth: '40%' },
  texts: { flex: 1, gap: spacingScale.xxs },
});
