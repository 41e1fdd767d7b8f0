import type { ReactElement } from 'react';

import Card from '@/components/Card';
import Tag from '@/components/Tag';
import { useTranslation } from '@/hooks/useTranslation';
import type { EnabledQuests } from '@contract/quests';

import QuestHeader from './QuestHeader';

type PausedQuestCardProps = { quest: keyof EnabledQuests };

export default function PausedQuestCard({ quest }: PausedQuestCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <QuestHeader quest={quest} status={<Tag icon="pause" label={t('quests.paused')} />} />
    </Card>
  );
}
