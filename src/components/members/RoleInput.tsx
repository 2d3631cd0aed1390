import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Role, ROLES } from '@/server/src/rules/enums';
import { canAssignRole } from '@/server/src/rules/memberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { FieldFrame } from '../form/FieldFrame';
import { Icon } from '../ui/Icon';
import { ItemRow } from '../ui/ItemRow';
import { RowGroup } from '../ui/RowGroup';

type Props = { value: Role; errorMessage?: string; onChange: (role: Role) => void };

export function RoleInput({ value, errorMessage, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { actor } = useCurrentProperty();
  return (
    <FieldFrame label={t('terms.field.role')} errorMessage={errorMessage}>
      <RowGroup>
        {ROLES.filter((role) => canAssignRole(actor, role)).map((role) => (
          <ItemRow
            key={role}
            title={t(`terms.role.${role}`)}
            subtitle={t(`members.roleDescription.${role}`)}
            isSelected={role === value}
            trailing={
              role === value ? (
                <Icon name="check-circle" color="action" />
              ) : (
                <Icon name="circle" color="inputBorder" />
              )
            }
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}
