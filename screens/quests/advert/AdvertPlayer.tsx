import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import ArtworkTile from '@/components/ArtworkTile';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import ProgressBar from '@/components/ProgressBar';
import { useServices } from '@/contexts/ServicesContext';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { spacing } from '@/theme';
import type { Advert } from '@contract/quests';

import AdvertFrame from './AdvertFrame';
import LeaveDialog from './LeaveDialog';

type AdvertPlayerProps = { advert: Advert; onEnd: () => void; onError: () => void };

export default function AdvertPlayer({ advert, onEnd, onError }: AdvertPlayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { VideoView } = useServices().video;
  const [isMuted, setIsMuted] = useState(false);
  const [positionSeconds, setPositionSeconds] = useState(0);
  const [isPausedBySystem, setIsPausedBySystem] = useState(false);
  const leaveGuard = useLeaveGuard(true);
  const isPaused = isPausedBySystem || leaveGuard.isBlocking;
  // The file can run a fraction of a second longer than its registered duration.
  const remainingSeconds = Math.max(Math.ceil(advert.durationSeconds - positionSeconds), 1);

  function handleResume(): void {
    setIsPausedBySystem(false);
    leaveGuard.cancelAction();
  }

  const header = (
    <>
      <View style={styles.sponsor}>
        <AppText variant="caption" color="white" align="center" maxFontSizeMultiplier={1.3}>
          {t('quests.advert.sponsoredBy')}
        </AppText>
        <AppText
          variant="bodyBold"
          color="white"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {advert.sponsorName}
        </AppText>
      </View>
      <IconButton
        icon={isMuted ? 'volume-mute' : 'volume-high'}
        color="white"
        accessibilityLabel={t(isMuted ? 'quests.advert.unmute' : 'quests.advert.mute')}
        onPress={() => setIsMuted(!isMuted)}
      />
    </>
  );

  const footer = (
    <>
      <View style={styles.countdown}>
        <ArtworkTile name="key" size={32} />
        <AppText
          variant="bodyBold"
          color="white"
          isTabular
          maxFontSizeMultiplier={1.4}
          style={styles.countdownText}
        >
          {t('quests.advert.remaining', { count: remainingSeconds })}
        </AppText>
      </View>
      <ProgressBar
        progress={positionSeconds / advert.durationSeconds}
        accessibilityLabel={t('quests.advert.progress')}
        color="amber"
        trackColor="glass"
      />
    </>
  );

  return (
    <AdvertFrame header={header} footer={footer}>
      <VideoView
        url={advert.videoUrl}
        isMuted={isMuted}
        isPaused={isPaused}
        onProgress={setPositionSeconds}
        onSystemPause={() => setIsPausedBySystem(true)}
        onEnd={onEnd}
        onError={onError}
      />
      {positionSeconds === 0 && !isPaused && (
        <ActivityIndicator
          aria-hidden
          size="large"
          color={colors.white}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isPausedBySystem && !leaveGuard.isBlocking && (
        <View style={[styles.resume, { backgroundColor: colors.scrim }]}>
          <Button
            label={t('quests.advert.keepWatching')}
            variant="amber"
            icon="play"
            onPress={handleResume}
          />
        </View>
      )}
      <LeaveDialog
        guard={{ ...leaveGuard, cancelAction: handleResume }}
        title={t('quests.advert.leaveTitle')}
        message={t('quests.advert.leaveMessage')}
        stayLabel={t('quests.advert.keepWatching')}
      />
    </AdvertFrame>
  );
}

const styles = StyleSheet.create({
  sponsor: { flex: 1 },
  resume: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  countdownText: { flexShrink: 1 },
});
