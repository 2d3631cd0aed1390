import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPropertyPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ZonesSegment } from './ZonesSegment';
import { ComponentsSegment } from '../building-components/ComponentsSegment';
import { DoorsSegment } from '../doors/DoorsSegment';
import { PageTitle } from '../layout/PageTitle';
import { LockingPlanSegment } from '../locking-plan/LockingPlanSegment';
import { CircleButton } from '../ui/CircleButton';
import { SegmentedControl } from '../ui/SegmentedControl';

const SEGMENTS = ['zones', 'doors', 'lockingPlan', 'components'] as const;

export function ZonesTabScreen(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = SEGMENTS.find((value) => value === params.segment) ?? 'zones';

  return (
    <>
      <PageTitle
        title={t('zones.title')}
        action={
          segment === 'lockingPlan' && (
            <CircleButton
              icon="key"
              label={t('zones.keyGroups.title')}
              onPress={() => router.navigate(getPropertyPath(property.id, 'key-groups'))}
            />
          )
        }
      >
        <SegmentedControl
          label={t('zones.title')}
          segments={SEGMENTS.map((value) => ({ value, label: t(`zones.segment.${value}`) }))}
          value={segment}
          onChange={(value) => router.setParams({ segment: value })}
        />
      </PageTitle>
      {segment === 'zones' && <ZonesSegment />}
      {segment === 'doors' && <DoorsSegment />}
      {segment === 'lockingPlan' && <LockingPlanSegment />}
      {segment === 'components' && <ComponentsSegment />}
    </>
  );
}
