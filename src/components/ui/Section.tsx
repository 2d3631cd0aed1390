import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from './SectionHeader';

type Props = { title: string; detail?: string | number; children: ReactNode };

export function Section({ title, detail, children }: Props): ReactElement {
  return (
    <View>
      <SectionHeader title={title} detail={detail} />
      {children}
    </View>
  );
}
