import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacingScale } from '@/src/theme/tokens';

import { navigateBack } from './navigate-back';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';

type Props = {
  title?: string;
  /** Defaults to the back button. */
  leading?: ReactNode;
  /** Rendered below `title`, or in its place. */
  children?: ReactNode;
  actions?: ReactNode;
};

export function PageHeader({ title, leading, children, actions }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: Math.max(insets.top + spacingScale.xs, spacingScale.md) }]}>
      {leading ?? <CircleButton icon="arrow-left" label={t('common.back')} onPress={navigateBack} />}
      <View style={styles.center}>
        {title !== undefined && (
          <AppText role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </AppText>
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacingScale.page,
    paddingBottom: spacingScale.sm,
  },
  center: { flex: 1 },
});
