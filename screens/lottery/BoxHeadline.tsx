import type { ReactElement } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import AppText from '@/components/AppText';
import PointsAmount from '@/components/PointsAmount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { formatPoints } from '@/utils/formatNumber';
import type { PrizeTable } from '@contract/lottery';

const RESULT_ENTRANCE = ZoomIn.duration(240);
const MAX_HEADLINE_SCALE = 1.25;

type BoxHeadlineProps = {
  prizeTable: PrizeTable | null | undefined;
  isOpening: boolean;
  /** Undefined until the box is open. */
  prizePoints: number | undefined;
};

export default function BoxHeadline({
  prizeTable,
  isOpening,
  prizePoints,
}: BoxHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  function getResultText(points: number): string {
    return points > 0 ? t('lottery.won', { points: formatPoints(points) }) : t('lottery.noPrize');
  }

  function getPrompt(): string {
    if (isOpening) return t('lottery.drawing');
    if (prizeTable === null) return t('lottery.closed');
    const topPrize = prizeTable?.prizes[0];
    return topPrize ? t('lottery.topPrize', { points: formatPoints(topPrize.points) }) : '';
  }

  useAnnouncement(prizePoints === undefined ? undefined : getResultText(prizePoints));

  if (prizePoints === undefined) {
    return (
      <AppText
        variant="headline"
        color="white"
        align="center"
        maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
      >
        {getPrompt()}
      </AppText>
    );
  }

  return (
    <Animated.View accessible aria-label={getResultText(prizePoints)} entering={RESULT_ENTRANCE}>
      <AppText
        variant="headline"
        color="white"
        align="center"
        maxFontSizeMultiplier={MAX_HEADLINE_SCALE}
      >
        {t(prizePoints > 0 ? 'lottery.win' : 'lottery.noPrize')}
      </AppText>
      {prizePoints > 0 ? (
        <PointsAmount
          points={prizePoints}
          size={isShortScreen ? 'medium' : 'huge'}
          color="sparkle"
          align="center"
        />
      ) : (
        <AppText color="white" align="center">
          {t('lottery.noPrizeHint')}
        </AppText>
      )}
    </Animated.View>
  );
}
