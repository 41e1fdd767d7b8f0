import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useTheme } from '@/hooks/useTheme';
import { spacing, type GradientName } from '@/theme';

import Gradient from './Gradient';
import ScreenHeader from './ScreenHeader';

type ScreenProps = {
  children: ReactNode;
  /** Without a title there is no header, and scrolling content starts below the status bar. */
  title?: string;
  headerRight?: ReactNode;
  headerBottom?: ReactNode;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen, and turns the header and the status bar white. */
  gradient?: GradientName;
  /** For a screen whose own content is dark behind the status bar. */
  hasLightStatusBar?: boolean;
  /** Without a title: an opaque strip behind the status bar, below which the content scrolls. */
  statusBarColor?: string;
  /** False for a list, map or camera, which then fills the screen without margins. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
};

export default function Screen({
  children,
  title,
  headerRight,
  headerBottom,
  footer,
  gradient,
  hasLightStatusBar = gradient !== undefined,
  statusBarColor,
  isScrollable = true,
  contentStyle,
  scrollViewRef,
  onRefresh,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollInsets = {
    paddingTop: spacing.md + (title === undefined ? insets.top : 0),
    paddingBottom: footer ? spacing.md : bottomInset,
  };

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {gradient && <Gradient name={gradient} style={StyleSheet.absoluteFill} />}
      {isFocused && hasLightStatusBar && <StatusBar style="light" />}
      {/* Edge-to-edge Android does not resize the window for the keyboard, so it pads like iOS. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <ScreenHeader
            title={title}
            right={headerRight}
            bottom={headerBottom}
            isTransparent={gradient !== undefined}
          />
        )}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.scrollContent, scrollInsets, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
      {statusBarColor !== undefined && (
        <View style={[styles.statusBar, { height: insets.top, backgroundColor: statusBarColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
