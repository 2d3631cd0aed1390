import type { ReactElement } from 'react';
import { Text } from 'react-native';

export default function PropertyListRoute(): ReactElement {
  return <Text>Emberproof</Text>;
}
