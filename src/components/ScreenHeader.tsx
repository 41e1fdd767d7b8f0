import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '@/hooks/useIsTabScreen';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { sizes, spacing } from '@/theme';

import AppText from './AppText';
import IconButton from './IconButton';

type ScreenHeaderProps = {
  title: string;
  right?: ReactNode;
  /** A second line, such as a search field. */
  bottom?: ReactNode;
  /** White text without a ground, for use on a gradient or the camera. */
  isTransparent?: boolean;
};

/** Has a back button everywhere but in a tab. */
export default function ScreenHeader({
  title,
  right,
  bottom,
  isTransparent = false,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const color = isTransparent ? 'white' : 'text';

  return (
    <View
      style={[
        styles.header,
        Boolean(bottom) && styles.headerWithBottom,
        { paddingTop: insets.top + spacing.xs },
        !isTransparent && { backgroundColor: colors.header },
      ]}
    >
      <View style={styles.titleRow}>
        {!isTabScreen && (
          <IconButton
            icon="chevron-back"
            accessibilityLabel={t('common.back')}
            color={color}
            style={styles.backButton}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          variant="title"
          color={color}
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </AppText>
        {right}
      </View>
      {bottom}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingHorizontal: spacing.md, paddingBottom: 6 },
  headerWithBottom: { paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget },
  backButton: { marginLeft: -spacing.sm },
  title: { flex: 1, paddingLeft: 2, paddingRight: spacing.sm },
});
