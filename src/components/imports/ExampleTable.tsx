import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportKind } from '@/src/domain/imports/import-plan';
import { spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';

type Props = { kind: ImportKind };

export function ExampleTable({ kind }: Props): ReactElement {
  const { t } = useTranslation();
  const rowsByKind = {
    doors: [
      [t('terms.entity.door'), t('terms.entity.zone'), t('terms.field.fireRating')],
      ['T1.01', t('imports.exampleZone'), 'EI30'],
      ['T1.02', t('imports.exampleZone'), 'E30'],
    ],
    lockingPlan: [
      [t('terms.entity.door'), t('imports.exampleTenants'), t('imports.exampleCleaning')],
      ['T1.01', 'X', 'X'],
      ['T1.02', '.', 'X'],
    ],
  };

  return (
    <RowGroup>
      {rowsByKind[kind].map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'label' : 'body'}
              color={rowIndex === 0 ? 'tertiary' : 'primary'}
              style={columnIndex === cells.length - 1 ? styles.lastCell : styles.cell}
            >
              {text}
            </AppText>
          ))}
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm, paddingVertical: spacingScale.md },
  cell: { flex: 2 },
  lastCell: { flex: 3 },
});
