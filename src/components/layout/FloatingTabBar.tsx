import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { playSelectionHaptic } from '@/src/services/haptics';
import {
  colorTokens,
  fontFamilies,
  getTint,
  radiusScale,
  sizeScale,
  spacingScale,
  textStyles,
} from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const MAX_LABEL_SCALE = 1.1;

export type TabDefinition = { name: string; label: string; icon: IconName; badgeCount?: number };

type Props = Pick<BottomTabBarProps, 'state' | 'navigation'> & { tabs: readonly TabDefinition[] };

export function FloatingTabBar({ state, navigation, tabs }: Props): ReactElement {
  const bottomInset = useBottomInset();

  function renderTab({ name, label, icon, badgeCount = 0 }: TabDefinition): ReactElement {
    const isSelected = state.routes[state.index]?.name === name;
    const color = isSelected ? 'action' : 'tertiary';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
        aria-selected={isSelected}
        style={styles.tab}
        onPress={() => {
          playSelectionHaptic();
          navigation.navigate(name);
        }}
      >
        <Icon name={icon} color={color} />
        <AppText variant="tabLabel" color={color} numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {label}
        </AppText>
        {isSelected && <View style={styles.indicator} />}
        {badgeCount > 0 && (
          <Badge size={18} style={styles.badge}>
            {badgeCount}
          </Badge>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: bottomInset }]}>
      <LinearGradient
        colors={[getTint(colorTokens.page, 0), colorTokens.page]}
        locations={[0, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <BlurView tint="dark" intensity={40} style={styles.blur}>
        <View role="tablist" style={styles.bar}>
          {tabs.map(renderTab)}
        </View>
      </BlurView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacingScale.md },
  blur: {
    overflow: 'hidden',
    borderRadius: radiusScale.sheet,
    borderWidth: 1,
    borderColor: colorTokens.controlBorder,
  },
  bar: {
    flexDirection: 'row',
    height: sizeScale.tabBar - 2,
    paddingHorizontal: spacingScale.xs,
    backgroundColor: getTint(colorTokens.sheet, 0.92),
  },
  tab: {
    flexGrow: 1,
    minWidth: sizeScale.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
  },
  indicator: {
    position: 'absolute',
    bottom: 5,
    width: 4,
    height: 4,
    borderRadius: radiusScale.round,
    backgroundColor: colorTokens.action,
  },
  badge: {
    position: 'absolute',
    top: 6,
    left: '50%',
    marginLeft: 5,
    fontFamily: fontFamilies.semibold,
    fontSize: textStyles.badge.fontSize,
    color: colorTokens.onBright,
    backgroundColor: colorTokens.critical,
  },
});
