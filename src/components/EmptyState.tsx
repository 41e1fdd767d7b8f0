import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHasRoomForArtwork } from '@/hooks/useHasRoomForArtwork';
import { radii, spacing } from '@/theme';

import AppText from './AppText';
import type { ArtworkName } from './Artwork';
import ArtworkTile from './ArtworkTile';

export type EmptyStateProps = {
  artwork?: ArtworkName;
  title: string;
  message?: string;
  /** Announces `title` to screen readers, for a state that is the result of the member's action. */
  isAnnounced?: boolean;
  /** The next step, usually a `Button`. */
  children?: ReactNode;
};

const MAX_ARTWORK_SIZE = 124;

export default function EmptyState({
  artwork = 'empty',
  title,
  message,
  isAnnounced = false,
  children,
}: EmptyStateProps): ReactElement {
  const { height } = useWindowDimensions();
  const hasRoomForArtwork = useHasRoomForArtwork();
  useAnnouncement(isAnnounced ? title : undefined);

  return (
    <View style={styles.state}>
      {hasRoomForArtwork && (
        <ArtworkTile
          name={artwork}
          size={Math.min(height * 0.15, MAX_ARTWORK_SIZE)}
          style={styles.artwork}
        />
      )}
      <AppText role="heading" variant="title" align="center" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  artwork: { marginBottom: spacing.sm, borderRadius: radii.round },
  message: { alignSelf: 'stretch' },
  actions: { width: '100%', maxWidth: 320, gap: spacing.md, marginTop: spacing.md },
});
