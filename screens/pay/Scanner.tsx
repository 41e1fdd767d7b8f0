import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import ScreenHeader from '@/components/ScreenHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing } from '@/theme';
import { playHaptic } from '@/utils/haptics';
import { getRefusalMessage } from '@contract/refusals';

import { parseShopCode } from './paymentRules';
import Viewfinder from './Viewfinder';

type ScannerProps = {
  /** The camera is held only while this is true. */
  isActive: boolean;
  /** Called at most once. */
  onShopCode: (qrToken: string) => void;
  onEnterCode: () => void;
  onError: () => void;
};

export default function Scanner({
  isActive,
  onShopCode,
  onEnterCode,
  onError,
}: ScannerProps): ReactElement {
  const { t, locale } = useTranslation();
  const { colors } = useTheme();
  const { ScannerView } = useServices().camera;
  const bottomInset = useBottomInset();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasNonShopCode, setHasNonShopCode] = useState(false);
  // A ref, because the camera reports several frames before the next render.
  const hasReportedShopCode = useRef(false);

  function handleScan(content: string): void {
    if (hasReportedShopCode.current) return;
    const qrToken = parseShopCode(content);
    if (qrToken) {
      hasReportedShopCode.current = true;
      onShopCode(qrToken);
    } else if (!hasNonShopCode) {
      setHasNonShopCode(true);
      playHaptic('error');
    }
  }

  const scrimStyle = { backgroundColor: colors.scrim };
  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      accessibilityLabel={t(isTorchOn ? 'pay.scan.torchOff' : 'pay.scan.torchOn')}
      color={isTorchOn ? 'navy' : 'white'}
      style={[styles.torch, { backgroundColor: isTorchOn ? colors.amber : colors.glass }]}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen isScrollable={false} hasLightStatusBar contentStyle={{ backgroundColor: colors.black }}>
      {isActive && (
        <View style={StyleSheet.absoluteFill}>
          <ScannerView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} />
        </View>
      )}
      <View style={scrimStyle}>
        <ScreenHeader title={t('pay.scan.title')} right={torchButton} isTransparent />
      </View>
      <Viewfinder />
      <View style={[styles.controls, scrimStyle, { paddingBottom: bottomInset }]}>
        {hasNonShopCode ? (
          <Banner
            maxFontSizeMultiplier={1.3}
            tone="danger"
            message={getRefusalMessage('not_member_shop', locale)}
          />
        ) : (
          <AppText variant="bodyBold" color="white" align="center" maxFontSizeMultiplier={1.5}>
            {t('pay.scan.instruction')}
          </AppText>
        )}
        <Button
          label={t('pay.scan.enterCode')}
          icon="keypad-outline"
          variant="white"
          onPress={onEnterCode}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  torch: { borderRadius: radii.round },
  controls: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
