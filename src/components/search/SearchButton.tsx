import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPropertyPath } from '@/src/domain/routes';
import { useCurrentProperty } from '@/src/hooks/useProperties';

import { CircleButton } from '../ui/CircleButton';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  const { property } = useCurrentProperty();
  return (
    <CircleButton
      icon="search"
      label={t('common.search')}
      onPress={() => router.navigate(getPropertyPath(property.id, 'search'))}
    />
  );
}
