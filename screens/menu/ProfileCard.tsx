import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Gradient from '@/components/Gradient';
import Icon from '@/components/Icon';
import SpringPressable from '@/components/SpringPressable';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatDigitGroups, preventLineBreaks } from '@/utils/formatNumber';

type ProfileCardProps = { onPress: () => void };

/** Leads to the profile even while the member's details are not loaded. */
export default function ProfileCard({ onPress }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const member = useApiQuery('getHome', {}, { refetchOnMount: false }).data;

  return (
    <SpringPressable
      isWide
      aria-label={t('menu.profile')}
      accessibilityHint={member?.email}
      onPress={() => onPress()}
    >
      <Gradient name="balance" isDiagonal style={styles.card}>
        {!isLargeText && <ArtworkTile name="key" />}
        <View style={styles.texts}>
          <AppText variant="heading" color="white">
            {t('menu.profile')}
          </AppText>
          {member && (
            <>
              <AppText variant="secondary" color="white" numberOfLines={1} ellipsizeMode="middle">
                {member.email}
              </AppText>
              <AppText variant="secondary" color="white" isTabular>
                {t('menu.memberNumber', {
                  number: preventLineBreaks(formatDigitGroups(member.memberNumber)),
                })}
              </AppText>
            </>
          )}
        </View>
        <Icon name="chevron-forward" color="white" />
      </Gradient>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 96,
    padding: spacing.card,
    borderRadius: radii.card,
  },
  texts: { flex: 1 },
});
