import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon, { type IconName } from '@/components/Icon';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { formatDate } from '@/utils/formatDate';
import { formatPoints } from '@/utils/formatNumber';
import type { NoticeEvent } from '@contract/notices';

type EventFactsProps = { event: NoticeEvent };

export default function EventFacts({ event }: EventFactsProps): ReactElement {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const { startsAt } = event;
  const dateText = startsAt
    ? `${formatDate(startsAt, 'dateWithWeekday', locale)} ${formatDate(startsAt, 'time', locale)}`
    : '';
  const facts: { icon: IconName; label: string; value: string }[] = [
    { icon: 'calendar-outline', label: t('notices.event.date'), value: dateText },
    { icon: 'location-outline', label: t('notices.event.venue'), value: event.venue },
    {
      icon: 'gift-outline',
      label: t(`notices.event.reward.${event.kind}`),
      value: formatPoints(event.rewardPoints),
    },
  ];

  return (
    <View style={[styles.panel, { backgroundColor: colors.primarySoft }]}>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ icon, label, value }) => (
          <View key={icon} accessible style={styles.fact}>
            <Icon name={icon} size={24} color="primary" />
            <View style={styles.texts}>
              <AppText variant="secondary" color="textSecondary">
                {label}
              </AppText>
              <AppText variant="bodyBold">{value}</AppText>
            </View>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.field },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
