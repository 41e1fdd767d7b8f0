import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';

type AdvertFrameProps = {
  /** Follows the close button. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Fills the space between the header and the footer. */
  children: ReactNode;
};

export default function AdvertFrame({ header, footer, children }: AdvertFrameProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();

  return (
    <Screen
      isScrollable={false}
      hasLightStatusBar
      contentStyle={{ paddingTop, paddingBottom, backgroundColor: colors.black }}
    >
      <View style={styles.header}>
        <IconButton
          icon="close"
          color="white"
          accessibilityLabel={t('common.close')}
          onPress={navigation.goBack}
        />
        {header}
      </View>
      <View style={styles.content}>{children}</View>
      <View style={styles.footer}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  content: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
