import type { ReactElement } from 'react';

import ArtworkTile from '@/components/ArtworkTile';
import Button from '@/components/Button';
import FormIntro from '@/components/FormIntro';
import ListRow from '@/components/ListRow';
import ListSection from '@/components/ListSection';
import Screen from '@/components/Screen';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTranslation } from '@/hooks/useTranslation';
import type { RootScreenProps } from '@/navigation/routes';

const SECTIONS = [
  {
    name: 'earning',
    topics: [
      { name: 'shopping', artwork: 'shop' },
      { name: 'events', artwork: 'heart' },
      { name: 'surveys', artwork: 'survey' },
      { name: 'quests', artwork: 'quest' },
      { name: 'treasureBox', artwork: 'treasureBox' },
    ],
  },
  {
    name: 'paying',
    topics: [
      { name: 'scan', artwork: 'camera' },
      { name: 'amount', artwork: 'coin' },
      { name: 'show', artwork: 'receipt' },
    ],
  },
  {
    name: 'phone',
    topics: [
      { name: 'newPhone', artwork: 'phone' },
      { name: 'lostPhone', artwork: 'lock' },
    ],
  },
] as const;

export default function HelpScreen({ navigation }: RootScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Screen title={t('menu.help.title')}>
      <FormIntro
        artwork="coin"
        title={t('menu.help.introTitle')}
        message={t('menu.help.introMessage')}
      />
      {SECTIONS.map((section) => (
        <ListSection key={section.name} title={t(`menu.help.sections.${section.name}`)}>
          {section.topics.map(({ name, artwork }) => (
            <ListRow
              key={name}
              icon={isLargeText ? undefined : <ArtworkTile name={artwork} />}
              title={t(`menu.help.${name}.title`)}
              subtitle={t(`menu.help.${name}.message`)}
            />
          ))}
        </ListSection>
      ))}
      <Button
        label={t('menu.help.askTown')}
        icon="chatbubbles-outline"
        variant="outline"
        onPress={() => navigation.navigate('Contact')}
      />
    </Screen>
  );
}
