import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import Button from '@/components/Button';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';
import type { Advert } from '@contract/quests';

import AdvertClaim from './AdvertClaim';
import AdvertMessage from './AdvertMessage';
import AdvertPlayer from './AdvertPlayer';

type AdvertPlaybackProps = { advertPlaybackId: string; advert: Advert; onRestart: () => void };

/** One playback. It leaves `playing` once, and only `finished` claims a key. */
export default function AdvertPlayback({
  advertPlaybackId,
  advert,
  onRestart,
}: AdvertPlaybackProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<'playing' | 'finished' | 'interrupted' | 'failed'>(
    'playing',
  );

  if (status === 'playing' && !(isOnline && isForeground && isFocused)) setStatus('interrupted');

  if (status === 'playing') {
    return (
      <AdvertPlayer
        advert={advert}
        onEnd={() => setStatus('finished')}
        onError={() => setStatus('failed')}
      />
    );
  }

  if (status === 'finished') {
    return <AdvertClaim advertPlaybackId={advertPlaybackId} onRestart={onRestart} />;
  }

  return (
    <AdvertMessage
      artwork={status === 'failed' ? 'error' : 'video'}
      title={t(`quests.advert.${status}`)}
      message={t('quests.advert.nothingUsed')}
    >
      <Button label={t('quests.advert.watchAgain')} icon="play" onPress={onRestart} />
    </AdvertMessage>
  );
}
