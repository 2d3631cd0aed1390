import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoorSelection } from '@/src/hooks/useDoorSelection';
import { spacingScale } from '@/src/theme/tokens';

import { PillButton } from '../ui/PillButton';
import { SectionHeader } from '../ui/SectionHeader';

type Props = { doorCount: number; selection?: DoorSelection };

export function DoorCountHeader({ doorCount, selection }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <View style={styles.count}>
        <SectionHeader title={t('doors.count', { count: doorCount })} />
      </View>
      {selection && (
        <PillButton
          variant="link"
          label={t(selection.selectedIds ? 'doors.selection.selectAll' : 'doors.selection.start')}
          onPress={selection.selectedIds ? selection.selectAll : selection.startSelection}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacingScale.xxs },
  count: { flex: 1 },
});
