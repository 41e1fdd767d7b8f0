import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { spacing } from '@/theme';

import AppText from './AppText';
import type { ArtworkName } from './Artwork';
import ArtworkTile from './ArtworkTile';
import Card from './Card';

type FormIntroProps = { artwork: ArtworkName; title: string; message: string };

export default function FormIntro({ artwork, title, message }: FormIntroProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <ArtworkTile name={artwork} size={64} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
