import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { EnabledQuests } from '@contract/quests';

const QUEST_ARTWORK = { video: 'video', health: 'shoe', town: 'quest' } as const;

type QuestHeaderProps = {
  quest: keyof EnabledQuests;
  /** Today's figure, beside the title. It wraps below the title when both do not fit. */
  status?: ReactNode;
  action?: ReactNode;
};

export default function QuestHeader({ quest, status, action }: QuestHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        {!isLargeText && <ArtworkTile name={QUEST_ARTWORK[quest]} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {t(`quests.${quest}.title`)}
            </AppText>
            {status}
          </View>
          <AppText variant="secondary" color="textSecondary">
            {t(`quests.${quest}.rule`)}
          </AppText>
        </View>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
