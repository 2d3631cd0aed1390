import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

/** Also the zoom after a double tap. */
const MAX_IMAGE_ZOOM = 8;

type Props = { uri: string; label: string; onError: () => void };

export function ZoomableImage({ uri, label, onError }: Props): ReactElement {
  const [containerSize, setContainerSize] = useState({ width: 1, height: 1 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
    >
      <ResumableZoom maxScale={MAX_IMAGE_ZOOM} extendGestures>
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          allowDownscaling={false}
          cachePolicy="none"
          contentFit="contain"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={onError}
          style={aspectRatio === null ? containerSize : fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
