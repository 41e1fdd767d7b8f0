import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { radii, spacing, typography } from '@/theme';

type KeywordFieldProps = { value: string; onChange: (value: string) => void };

/** `value` must come back exactly as typed: any rewrite would end a kana-kanji composition. */
export default function KeywordField({ value, onChange }: KeywordFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.card }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={t('shops.keyword')}
        placeholder={t('shops.keyword')}
        placeholderTextColor={colors.textSecondary}
        autoCapitalize="none"
        returnKeyType="search"
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={1.5}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          accessibilityLabel={t('shops.clearKeyword')}
          color="textSecondary"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginBottom: 6,
    paddingLeft: spacing.card,
    paddingRight: spacing.xs,
    borderRadius: radii.round,
  },
  input: { flex: 1, minWidth: 0, minHeight: 48, fontSize: typography.body.fontSize },
});
