import type { ReactElement } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ItemRow } from './ItemRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { SheetContent } from './SheetContent';

export type MenuAction = {
  label: string;
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
  onPress: () => void;
};

type Props = { title: string; actions: readonly MenuAction[]; onClose: () => void };

export function MenuSheet({ title, actions, onClose }: Props): ReactElement {
  function renderAction({ label, icon, description, isDestructive, onPress }: MenuAction): ReactElement {
    return (
      <ItemRow
        key={label}
        title={label}
        titleColor={isDestructive ? 'critical' : 'primary'}
        subtitle={description}
        leading={<IconTile icon={icon} tone={isDestructive ? 'critical' : 'neutral'} />}
        trailing={null}
        onPress={() => {
          onClose();
          onPress();
        }}
      />
    );
  }

  return (
    <Sheet onClose={onClose}>
      <SheetContent title={title}>
        <RowGroup>{actions.filter((action) => !action.isDestructive).map(renderAction)}</RowGroup>
        <RowGroup>{actions.filter((action) => action.isDestructive).map(renderAction)}</RowGroup>
      </SheetContent>
    </Sheet>
  );
}
