import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@/components/AppText';
import Icon from '@/components/Icon';
import SpringPressable from '@/components/SpringPressable';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, sizes, spacing } from '@/theme';

import type { KeypadKey } from './paymentRules';

const KEY_ROWS: KeypadKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0', 'delete'],
];

type KeypadProps = { onPress: (key: KeypadKey) => void };

export default function Keypad({ onPress }: KeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();
  const gap = isShortScreen ? spacing.xs : spacing.sm;
  const height = isShortScreen ? sizes.touchTarget : sizes.button;

  return (
    <View style={{ gap }}>
      {KEY_ROWS.map((keys) => (
        <View key={keys.join()} style={[styles.row, { gap }]}>
          {keys.map((key) => (
            <SpringPressable
              key={key}
              aria-label={key === 'delete' ? t('pay.amount.deleteDigit') : key}
              style={[styles.key, { height, backgroundColor: colors.card }]}
              onPress={() => onPress(key)}
            >
              {key === 'delete' ? (
                <Icon name="backspace-outline" size={28} />
              ) : (
                <AppText variant="headline" maxFontSizeMultiplier={1.25}>
                  {key}
                </AppText>
              )}
            </SpringPressable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
