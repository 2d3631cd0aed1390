import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyStateView } from '../ui/EmptyStateView';

/** Takes the place of the file. It scrolls, because enlarged text can exceed the viewer's height. */
export function ViewerMessage(props: ComponentProps<typeof EmptyStateView>): ReactElement {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <EmptyStateView {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
