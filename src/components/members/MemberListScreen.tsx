import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLES } from '@/server/src/rules/enums';
import { isManagerRole } from '@/server/src/rules/permissions';
import { compareLabels } from '@/server/src/rules/sorting';
import type { MembershipRow } from '@/src/database/repositories/memberships';
import { getMemberLabel } from '@/src/domain/members';
import { getCreatePath } from '@/src/domain/routes';
import { useMemberships } from '@/src/hooks/useMemberships';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { MemberRow } from './MemberRow';
import { FloatingAction } from '../layout/FloatingAction';
import { PageHeader } from '../layout/PageHeader';
import { PageTitle } from '../layout/PageTitle';
import { ScreenContainer } from '../layout/ScreenContainer';
import { type ListSection, SectionedList } from '../layout/SectionedList';
import { EmptyStateView } from '../ui/EmptyStateView';
import { QueryContent } from '../ui/QueryContent';

function compareMembers(first: MembershipRow, second: MembershipRow): number {
  return (
    ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
    compareLabels(getMemberLabel(first), getMemberLabel(second))
  );
}

export function MemberListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const query = useMemberships(property.id);

  function buildSections(memberships: MembershipRow[]): ListSection<MembershipRow>[] {
    const members = memberships.filter((member) => member.endedAt === null).sort(compareMembers);
    return [
      { title: t('members.active'), items: members.filter((member) => member.acceptedAt !== null) },
      { title: t('members.invited'), items: members.filter((member) => member.acceptedAt === null) },
    ];
  }

  return (
    <ScreenContainer>
      <PageHeader title={property.name} />
      <PageTitle title={t('members.title')} />
      <QueryContent query={query}>
        {(memberships) => (
          <SectionedList
            sections={buildSections(memberships)}
            renderItem={(membership) => <MemberRow membership={membership} />}
            emptyState={
              <EmptyStateView
                icon="users"
                title={t('members.emptyTitle')}
                message={t('members.emptyMessage')}
              />
            }
          />
        )}
      </QueryContent>
      {isManagerRole(actor.role) && (
        <FloatingAction
          label={t('members.invite')}
          icon="user-plus"
          onPress={() => router.navigate(getCreatePath(property.id, 'membership'))}
        />
      )}
    </ScreenContainer>
  );
}
