import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { KeyGroupRow } from '@/src/database/repositories/key-groups';
import type { ZoneRow } from '@/src/database/repositories/zones';
import { spacingScale } from '@/src/theme/tokens';

import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHeading } from '../records/RecordHeading';
import { BadgeRow } from '../ui/BadgeRow';
import { PendingBadge } from '../ui/PendingBadge';
import { SurfaceCard } from '../ui/SurfaceCard';

type Props = {
  entity: 'zone' | 'keyGroup';
  record: ZoneRow | KeyGroupRow;
  overline: string;
  children?: ReactNode;
};

/** Precedes the doors of a zone or a key group. */
export function ColoredRecordHeader({ entity, record, overline, children }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <SurfaceCard isSummary accentColorHex={record.colorHex} style={styles.card}>
        <RecordHeading overline={overline} colorHex={record.colorHex} title={record.name} />
        {record.isPending && (
          <BadgeRow>
            <PendingBadge />
          </BadgeRow>
        )}
      </SurfaceCard>
      <ConflictNotice entity={entity} record={record} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacingScale.md, paddingBottom: spacingScale.xs },
  card: { gap: spacingScale.sm },
});
