import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DoorDetails } from '@/src/database/repositories/door-details';
import { getRecordPath } from '@/src/domain/routes';
import { spacingScale } from '@/src/theme/tokens';

import { CompartmentDiagram } from './CompartmentDiagram';
import { LabeledValue } from './LabeledValue';
import { OptionSheet } from '../ui/OptionSheet';
import { SurfaceCard } from '../ui/SurfaceCard';
import { buildColorOptions } from '../zones/color-options';

type Props = { door: DoorDetails };

export function DoorSummaryCard({ door }: Props): ReactElement {
  const { t } = useTranslation();
  const [isAccessSheetOpen, setIsAccessSheetOpen] = useState(false);
  const { keyGroup, keyGroupsWithAccess } = door;

  function openKeyGroup(keyGroupId: string): void {
    router.navigate(getRecordPath(door.propertyId, 'keyGroup', keyGroupId));
  }

  return (
    <SurfaceCard isSummary style={styles.card}>
      <CompartmentDiagram door={door} />
      <View style={styles.facts}>
        <LabeledValue label={t('terms.field.cylinderNo')} value={door.cylinderNo} />
        <LabeledValue
          label={t('terms.field.keyGroupId')}
          value={keyGroup?.name}
          colorHex={keyGroup?.colorHex}
          onPress={keyGroup && (() => openKeyGroup(keyGroup.id))}
        />
        <LabeledValue
          label={t('doors.opensFor')}
          value={t('doors.groupCount', { count: keyGroupsWithAccess.length })}
          onPress={keyGroupsWithAccess.length > 0 ? () => setIsAccessSheetOpen(true) : undefined}
        />
      </View>
      {isAccessSheetOpen && (
        <OptionSheet
          title={t('doors.opensFor')}
          options={buildColorOptions(keyGroupsWithAccess)}
          value={undefined}
          onSelect={openKeyGroup}
          onClose={() => setIsAccessSheetOpen(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacingScale.lg, padding: spacingScale.lg },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacingScale.md },
});
