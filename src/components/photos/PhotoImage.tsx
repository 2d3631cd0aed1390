import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type DisplayPhoto, getPhotoKey, type PhotoVariant, usePhotoUri } from '@/src/hooks/usePhotoUri';
import { colorTokens, spacingScale } from '@/src/theme/tokens';

import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = {
  photo: DisplayPhoto;
  variant?: PhotoVariant;
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
};

/** Shows the thumbnail until the original is on the device, and a placeholder while neither is available. */
export function PhotoImage({
  photo,
  variant = 'thumbnail',
  contentFit = 'cover',
  style,
}: Props): ReactElement {
  const { t } = useTranslation();
  const thumbnail = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(photo, variant).data ?? thumbnail.data;

  if (uri) {
    return (
      <View style={[styles.frame, style]}>
        <Image
          source={{ uri }}
          accessibilityLabel={t('terms.entity.photo')}
          recyclingKey={getPhotoKey(photo)}
          cachePolicy="memory"
          contentFit={contentFit}
          style={styles.image}
        />
      </View>
    );
  }

  const isUploaded = thumbnail.data !== null;
  const label = t(isUploaded ? 'photos.notDownloaded' : 'photos.notUploaded');
  return (
    <View aria-busy={!thumbnail.isFetched} style={[styles.frame, styles.placeholder, style]}>
      {thumbnail.isFetched && (
        <View accessible role="img" aria-label={label} style={styles.placeholder}>
          <Icon name={isUploaded ? 'cloud-off' : 'upload-cloud'} color="tertiary" />
          {variant === 'original' && (
            <AppText variant="caption" color="tertiary">
              {label}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  image: { flex: 1 },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.sm,
    backgroundColor: colorTokens.raised,
  },
});
