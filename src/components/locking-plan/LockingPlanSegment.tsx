import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canCreateRecord } from '@/server/src/rules/permissions';
import type { LockingPlan } from '@/src/database/repositories/locking-plan';
import { useLockingPlan, useSetDoorAccess } from '@/src/hooks/useLockingPlan';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { AccessMatrix } from './AccessMatrix';
import { NoDoorsView } from '../doors/NoDoorsView';
import { NoKeyGroupsView } from '../key-groups/NoKeyGroupsView';
import { FloatingAction } from '../layout/FloatingAction';
import { ScrollContent } from '../layout/ScrollContent';
import { QueryContent } from '../ui/QueryContent';

export function LockingPlanSegment(): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const query = useLockingPlan(property.id);
  const setAccess = useSetDoorAccess(property.id);
  const [isEditing, setIsEditing] = useState(false);
  const canEdit = canCreateRecord(actor, 'keyGroupAccess');

  function renderPlan(plan: LockingPlan): ReactElement {
    if (plan.doorCount === 0 || plan.keyGroups.length === 0) {
      return <ScrollContent>{plan.doorCount === 0 ? <NoDoorsView /> : <NoKeyGroupsView />}</ScrollContent>;
    }
    return (
      <>
        <AccessMatrix plan={plan} onAccessChange={canEdit && isEditing ? setAccess : undefined} />
        {canEdit && (
          <FloatingAction
            label={t(isEditing ? 'common.done' : 'zones.lockingPlan.edit')}
            icon={isEditing ? 'check' : 'edit-2'}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </>
    );
  }

  return <QueryContent query={query}>{renderPlan}</QueryContent>;
}
