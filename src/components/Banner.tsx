import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { radii, spacing, tones, type Tone } from '@/theme';

import AppText, { MAX_FONT_SCALE } from './AppText';
import Icon, { type IconName } from './Icon';

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Announces the text to screen readers. A `danger` banner does so by default. */
  isAnnounced?: boolean;
  maxFontSizeMultiplier?: number;
  /** Actions below the message. */
  children?: ReactNode;
};

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export default function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  isAnnounced = tone === 'danger',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  children,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join(' ') : undefined);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={24} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="bodyBold" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText maxFontSizeMultiplier={maxFontSizeMultiplier}>{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.field },
  content: { flex: 1, gap: spacing.xs },
  actions: { gap: spacing.sm, marginTop: spacing.xs },
});
