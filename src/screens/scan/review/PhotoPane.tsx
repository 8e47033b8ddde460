import { useState } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/Button';
import { useText } from '@/i18n/LocaleProvider';
import type { Photo } from '@/services/scan';

// As fractions of the window's height.
const COLLAPSED_HEIGHT = 0.2;
const EXPANDED_HEIGHT = 0.5;
const MAX_ZOOM_SCALE = 4;

/** A scrollable window onto the scanned photo, for checking rows against it. */
export function PhotoPane({ photo }: { photo: Photo }) {
  const t = useText('scan');
  const window = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) return <Banner tone="secondary" icon="image-off-outline" message={t('photo.missing')} />;
  return (
    <View
      className="overflow-hidden rounded-card border border-border bg-track"
      style={{ height: window.height * (isExpanded ? EXPANDED_HEIGHT : COLLAPSED_HEIGHT) }}
    >
      <ScrollView nestedScrollEnabled maximumZoomScale={MAX_ZOOM_SCALE}>
        <Image
          source={{ uri: photo.uri }}
          accessibilityLabel={t('photo.label')}
          onError={() => setIsMissing(true)}
          style={{ width: '100%', aspectRatio: photo.width / photo.height }}
        />
      </ScrollView>
      <IconButton
        icon={isExpanded ? 'arrow-collapse' : 'arrow-expand'}
        accessibilityLabel={t(isExpanded ? 'photo.collapse' : 'photo.expand')}
        onPress={() => setIsExpanded(!isExpanded)}
        className="absolute end-2 top-2 border border-border bg-card"
      />
    </View>
  );
}
