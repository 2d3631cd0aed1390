import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, sizeScale, spacingScale } from '@/src/theme/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  titleColor?: ColorToken;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. Pass null for nothing. */
  trailing?: ReactNode;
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
  isSelected,
  onPress,
  onLongPress,
  testID,
}: Props): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined;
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
      </View>
      {hasChevron ? <Icon name="chevron-right" size="medium" color="tertiary" /> : trailing}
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
  texts: { flex: 1, gap: spacingScale.xxs },
});
