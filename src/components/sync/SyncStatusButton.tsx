import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizeScale } from '@/src/theme/tokens';

import { SyncSheet } from './SyncSheet';
import { SyncStatusLine } from './SyncStatusLine';
import { Touchable } from '../ui/Touchable';

type Props = {
  /** Adds the number of members who are online. */
  propertyId?: string;
  /** The header's title, which is part of the touch area. */
  children: ReactNode;
};

/** Shows the sync status and opens the sync sheet. */
export function SyncStatusButton({ propertyId, children }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityHint={t('sync.openHint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
        testID="sync-status-button"
      >
        {children}
        <SyncStatusLine propertyId={propertyId} />
      </Touchable>
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizeScale.touchTarget, justifyContent: 'center' },
});
