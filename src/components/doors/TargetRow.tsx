import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PendingBadge } from '../ui/PendingBadge';

type Props = ComponentProps<typeof ItemRow> & {
  target: { isCheckFailed: boolean; isPending: boolean };
  subtitle: string;
};

/** The list row of a door or a component. A failed check replaces `leading`. */
export function TargetRow({ target, subtitle, leading, ...rowProps }: Props): ReactElement {
  const { t } = useTranslation();
  const failedSubtitle = (
    <>
      {subtitle !== '' && `${subtitle}\n`}
      <AppText variant="label" color="critical">
        {t('doors.checkFailed')}
      </AppText>
    </>
  );

  return (
    <ItemRow
      subtitle={target.isCheckFailed ? failedSubtitle : subtitle}
      leading={target.isCheckFailed ? <IconTile icon="alert-triangle" tone="critical" /> : leading}
      trailing={target.isPending ? <PendingBadge /> : undefined}
      {...rowProps}
    />
  );
}
