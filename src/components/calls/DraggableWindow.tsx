import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/src/hooks/useBottomInset';
import { sizeScale, spacingScale } from '@/src/theme/tokens';

const MARGIN = spacingScale.md;

type Props = { width: number; height: number; children: ReactNode };

/** Starts above the tab bar and the floating action, and stays inside the safe area. */
export function DraggableWindow({ width, height, children }: Props): ReactElement {
  const frame = useSafeAreaFrame();
  const minY = useSafeAreaInsets().top + MARGIN;
  const maxY = frame.height - useBottomInset() - height;
  const maxX = frame.width - width - MARGIN;
  const position = useSharedValue({ x: maxX, y: maxY - sizeScale.tabBar - sizeScale.control - 2 * MARGIN });

  const dragGesture = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const { x, y } = position.get();
    position.set({ x: clamp(x + changeX, MARGIN, maxX), y: clamp(y + changeY, minY, maxY) });
  });
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View style={[styles.window, { width, height }, positionStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', top: 0, left: 0 },
});
