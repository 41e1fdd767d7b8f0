import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import Gradient from '@/components/Gradient';
import TownArtwork from '@/components/TownArtwork';
import { useTheme } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { radii, spacing, themes, type ColorScheme } from '@/theme';

type ThemePreviewProps = { colorScheme: ColorScheme };

/** A miniature of Home. Screen readers skip it, because the rows below offer the same choice. */
export default function ThemePreview({ colorScheme }: ThemePreviewProps): ReactElement {
  const currentTheme = useTheme();
  const { colors } = themes[colorScheme];
  const borderColor =
    currentTheme.colors[currentTheme.colorScheme === colorScheme ? 'primary' : 'divider'];

  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      style={[styles.phone, { backgroundColor: colors.background, borderColor }]}
      onPress={() => usePreferencesStore.setState({ theme: colorScheme })}
    >
      <View style={[styles.header, { backgroundColor: colors.header }]}>
        <TownArtwork />
      </View>
      <View style={styles.content}>
        <Gradient name="balance" isDiagonal style={styles.card} />
        {(['80%', '55%'] as const).map((width) => (
          <View key={width} style={[styles.card, { backgroundColor: colors.card }]}>
            <View style={[styles.line, { width, backgroundColor: colors.text }]} />
            <View style={[styles.line, styles.shortLine, { backgroundColor: colors.primary }]} />
          </View>
        ))}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  phone: { width: 118, overflow: 'hidden', borderWidth: 3, borderRadius: radii.chip },
  header: { paddingTop: spacing.xl },
  content: { gap: 6, paddingHorizontal: 6, paddingBottom: spacing.md },
  card: { justifyContent: 'center', gap: 6, height: 40, padding: spacing.sm, borderRadius: 8 },
  line: { height: 5, borderRadius: radii.round },
  shortLine: { width: '35%' },
});
