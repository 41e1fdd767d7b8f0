import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import AppText from '@/components/AppText';
import Artwork from '@/components/Artwork';
import Button from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';
import type { PrizeTable } from '@contract/lottery';

type BoxActionsProps = {
  /** Undefined while loading, and null when the town has none. */
  prizeTable: PrizeTable | null | undefined;
  keyCount: number | undefined;
  isOpening: boolean;
  hasResult: boolean;
  onOpen: (prizeTableId: string) => void;
};

export default function BoxActions({
  prizeTable,
  keyCount,
  isOpening,
  hasResult,
  onOpen,
}: BoxActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isBusy = isOpening || prizeTable === undefined;

  function renderNote(text: string): ReactElement {
    return (
      <AppText variant="secondary" color="white" align="center" maxFontSizeMultiplier={1.5}>
        {text}
      </AppText>
    );
  }

  function getOpenLabel(): string {
    if (isBusy) return t(isOpening ? 'lottery.opening' : 'common.loading');
    return t(hasResult ? 'lottery.openAgain' : 'lottery.open');
  }

  if (!isOpening && (keyCount === 0 || prizeTable === null)) {
    return (
      <>
        <Button
          variant="amber"
          icon={<Artwork name="quest" size={28} />}
          label={t('lottery.earnKeys')}
          onPress={() => navigation.navigate('Quests', undefined, { pop: true })}
        />
        {keyCount === 0 && renderNote(t('lottery.noKeys'))}
      </>
    );
  }

  return (
    <>
      <Button
        variant="amber"
        icon={<Artwork name="key" size={28} />}
        label={getOpenLabel()}
        isBusy={isBusy}
        onPress={() => prizeTable && onOpen(prizeTable.id)}
      />
      {renderNote(t('lottery.noRefund'))}
    </>
  );
}
