import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/src/hooks/useBackButton';
import { colorTokens, motionTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const ANIMATION_CONFIG = { duration: motionTokens.durationMs };

type Props = {
  /** Without it the sheet is as high as its content. */
  isFullHeight?: boolean;
  /** Leaves drags in the content to the content; only the handle moves the sheet. */
  hasNestedGestures?: boolean;
  onClose: () => void;
  /** Usually one `SheetContent`. */
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}

/** Opens when mounted. The parent unmounts it in `onClose`. */
export function Sheet({ isFullHeight, hasNestedGestures, onClose, children }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View role="dialog" aria-modal style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          enableContentPanningGesture={!hasNestedGestures}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + spacingScale.xl}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={SheetBackdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
          onClose={onClose}
        >
          {children}
        </BottomSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radiusScale.sheet,
    borderTopRightRadius: radiusScale.sheet,
    borderTopWidth: 1,
    borderColor: colorTokens.controlBorder,
    backgroundColor: colorTokens.sheet,
  },
  handle: { width: 38, backgroundColor: colorTokens.inputBorder },
});
