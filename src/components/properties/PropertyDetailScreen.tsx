import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { canDeleteRecord, canEditRecord } from '@/server/src/rules/permissions';
import { getPropertyPath } from '@/src/domain/routes';
import { useDeleteAction } from '@/src/hooks/useDeleteAction';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { ConflictNotice } from '../history/ConflictNotice';
import { RecordHistory } from '../history/RecordHistory';
import { PageHeader } from '../layout/PageHeader';
import { ScreenContainer } from '../layout/ScreenContainer';
import { ScrollContent } from '../layout/ScrollContent';
import { RecordHeading } from '../records/RecordHeading';
import { AppText } from '../ui/AppText';
import { CircleButton } from '../ui/CircleButton';
import { IconTile } from '../ui/IconTile';
import { ItemRow } from '../ui/ItemRow';
import { PillButton } from '../ui/PillButton';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { SurfaceCard } from '../ui/SurfaceCard';

export function PropertyDetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { property, actor } = useCurrentProperty();
  const deleteProperty = useDeleteAction({
    entity: 'property',
    record: property,
    name: property.name,
    onDeleted: () => router.dismissTo('/'),
  });

  return (
    <ScreenContainer>
      <PageHeader
        actions={
          canEditRecord(actor, 'property', property) && (
            <CircleButton
              icon="edit-2"
              label={t('properties.edit')}
              onPress={() => router.navigate(getPropertyPath(property.id, 'edit'))}
            />
          )
        }
      />
      <ScrollContent>
        <RecordHeading
          overline={t('terms.entity.property')}
          title={property.name}
          description={property.addressLine}
        />
        <ConflictNotice entity="property" record={property} />
        <RowGroup>
          <ItemRow
            title={t(`terms.role.${actor.role}`)}
            subtitle={t(`members.roleDescription.${actor.role}`)}
            leading={<IconTile icon="user" />}
          />
        </RowGroup>
        {property.notes !== '' && (
          <Section title={t('terms.field.notes')}>
            <SurfaceCard>
              <AppText color="secondary" selectable>
                {property.notes}
              </AppText>
            </SurfaceCard>
          </Section>
        )}
        <RecordHistory entity="property" record={property} />
        {canDeleteRecord(actor, 'property', property) && (
          <PillButton
            label={t('properties.delete')}
            icon="trash-2"
            variant="destructive"
            onPress={deleteProperty.run}
          />
        )}
      </ScrollContent>
    </ScreenContainer>
  );
}
