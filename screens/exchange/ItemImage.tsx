import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Artwork, { type ArtworkName } from '@/components/Artwork';
import { drawings } from '@/components/drawings';
import { radii, tints } from '@/theme';
import type { ItemKind } from '@contract/exchange';

const KIND_ARTWORK: Record<ItemKind, ArtworkName> = {
  goods: 'gift',
  exchange: 'receipt',
  support: 'heart',
};

const SIZES = {
  small: { frame: { width: 64, height: 64 }, artwork: 42 },
  medium: { frame: { width: 96, height: 96 }, artwork: 62 },
  full: { frame: { aspectRatio: 16 / 10 }, artwork: 120 },
};

type ItemImageProps = {
  kind: ItemKind;
  imageUrl: string | null;
  size: keyof typeof SIZES;
  isDimmed?: boolean;
};

/** Shows the kind's artwork for an item without a picture, and when the picture cannot be loaded. */
export default function ItemImage({
  kind,
  imageUrl,
  size,
  isDimmed = false,
}: ItemImageProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const artwork = KIND_ARTWORK[kind];
  const backgroundColor = tints[drawings[artwork].tint];

  return (
    <View
      aria-hidden
      style={[styles.frame, SIZES[size].frame, { backgroundColor }, isDimmed && styles.dimmed]}
    >
      {imageUrl === null || imageUrl === failedUrl ? (
        <Artwork name={artwork} size={SIZES[size].artwork} />
      ) : (
        <Image
          source={imageUrl}
          recyclingKey={imageUrl}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUrl(imageUrl)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  dimmed: { opacity: 0.45 },
});
