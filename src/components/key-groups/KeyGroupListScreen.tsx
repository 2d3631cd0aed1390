import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateAction } from '@/src/hooks/useCreateAction';
import { useKeyGroups } from '@/src/hooks/useKeyGroups';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { KeyGroupListItem } from './KeyGroupListItem';
import { NoKeyGroupsView } from './NoKeyGroupsView';
import { FloatingAction } from '../layout/FloatingAction';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { SectionedList } from '../layout/SectionedList';
import { QueryContent } from '../ui/QueryContent';

export function KeyGroupListScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const query = useKeyGroups(property.id);
  const createAction = useCreateAction('keyGroup', t('zones.keyGroups.create'));

  return (
    <ScreenContainer>
      <PageHeader title={t('zones.keyGroups.title')} />
      <QueryContent query={query}>
        {(keyGroups) => (
          <>
            <SectionedList
              sections={[{ title: property.name, items: keyGroups }]}
              renderItem={(keyGroup) => <KeyGroupListItem keyGroup={keyGroup} />}
              emptyState={<NoKeyGroupsView />}
            />
            {keyGroups.length > 0 && createAction && <FloatingAction {...createAction} />}
          </>
        )}
      </QueryContent>
    </ScreenContainer>
  );
}
