import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ExportSubject } from '@/src/application/exports';

import { ExportSheet } from './ExportSheet';
import { CircleButton } from '../ui/CircleButton';

type Props = { subject: ExportSubject };

export function ExportButton({ subject }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <CircleButton
        icon="share"
        label={t('common.labelAndValue', {
          label: t('common.share'),
          value: t(`reports.name.${subject.kind}`),
        })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportSheet subject={subject} onClose={() => setIsOpen(false)} />}
    </>
  );
}
