import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '@/src/theme/tokens';

import { CircleButton } from './CircleButton';
import { type MenuAction, MenuSheet } from './MenuSheet';

type Props = {
  title: string;
  /** `false` entries are skipped, so that callers can write `canDelete && action`. */
  actions: readonly (MenuAction | false)[];
  fill?: ColorToken;
};

/** Renders nothing when there is no action. */
export function MenuButton({ title, actions, fill }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter((action) => action !== false);
  if (availableActions.length === 0) {
    return null;
  }
  return (
    <>
      <CircleButton
        icon="more-horizontal"
        label={t('common.more')}
        fill={fill}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet title={title} actions={availableActions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
