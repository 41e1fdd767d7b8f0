import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '@/components/AppText';
import Artwork from '@/components/Artwork';
import Gradient from '@/components/Gradient';
import TownArtwork from '@/components/TownArtwork';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

type SignInHeroProps = {
  /** Leaves out the logo and the tagline, to keep the form in view. */
  isCompact: boolean;
};

export default function SignInHero({ isCompact }: SignInHeroProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Gradient name="sunset" style={[styles.hero, { marginTop: insets.top }]}>
      <View style={styles.brand}>
        {!isCompact && (
          <View style={[styles.logo, { backgroundColor: colors.white }]}>
            <Artwork name="key" size={58} />
          </View>
        )}
        <AppText role="heading" variant="display" color="white" maxFontSizeMultiplier={1.3}>
          {t('common.appName')}
        </AppText>
        {!isCompact && (
          <AppText color="white" align="center" maxFontSizeMultiplier={1.3}>
            {t('auth.signIn.tagline')}
          </AppText>
        )}
      </View>
      <TownArtwork />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, paddingTop: spacing.md },
  brand: { alignItems: 'center', paddingHorizontal: spacing.lg },
  logo: { marginVertical: spacing.sm, padding: 13, borderRadius: 24 },
});
