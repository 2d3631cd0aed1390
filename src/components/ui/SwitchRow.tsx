import type { ReactElement, ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { ItemRow } from './ItemRow';

type Props = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  return (
    <ItemRow
      {...rowProps}
      trailing={<Switch aria-label={rowProps.title} value={value} onValueChange={onChange} />}
    />
  );
}
