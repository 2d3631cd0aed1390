import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HistoryEntry } from '@/src/domain/history';
import { isEmptyValue, type NamesById } from '@/src/domain/record-fields';
import { useMemberNames } from '@/src/hooks/useMemberships';
import type { HistoryTarget } from '@/src/hooks/useRecordHistory';
import { formatTimestamp, joinDetails } from '@/src/i18n/format';
import { colorTokens, radiusScale, spacingScale } from '@/src/theme/tokens';

import { FieldValueText } from './FieldValueText';
import { RestoreValueButton } from './RestoreValueButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';

type Props = { target: HistoryTarget; entry: HistoryEntry; namesById: NamesById };

export function HistoryRow({ target, entry, namesById }: Props): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useMemberNames(target.record.scopeId);
  const authorName = entry.authorId && getMemberName(entry.authorId);
  const valueProps = { entity: target.entity, namesById };

  return (
    <View style={styles.row} testID="history-row">
      {authorName ? (
        <InitialsAvatar name={authorName} size="small" />
      ) : (
        <View style={styles.anonymousAvatar}>
          <Icon name="plus" size="medium" color="secondary" />
        </View>
      )}
      <View style={styles.texts}>
        {entry.type === 'field' ? (
          <>
            <AppText variant="bodyStrong">
              {t(entry.isConflict ? 'history.fieldReplaced' : 'history.fieldChanged', {
                field: t(`terms.field.${entry.field}`),
              })}
            </AppText>
            {!isEmptyValue(entry.previousValues[entry.field]) && (
              <FieldValueText
                {...valueProps}
                field={entry.field}
                value={entry.previousValues[entry.field]}
                isPrevious
              />
            )}
            <FieldValueText {...valueProps} field={entry.field} value={entry.newValue} />
          </>
        ) : (
          <AppText variant="bodyStrong">{t(`history.event.${entry.type}`)}</AppText>
        )}
        <View style={styles.footer}>
          <AppText variant="caption" color="tertiary" style={styles.author}>
            {joinDetails(
              authorName,
              formatTimestamp(entry.createdAt),
              entry.isPending && t('history.unsent'),
            )}
          </AppText>
          {entry.type === 'field' && (
            <RestoreValueButton target={target} entry={entry} namesById={namesById} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.md, paddingVertical: spacingScale.md },
  anonymousAvatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.round,
    backgroundColor: colorTokens.raised,
  },
  texts: { flex: 1, gap: spacingScale.xxs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.sm },
  author: { flex: 1 },
});
