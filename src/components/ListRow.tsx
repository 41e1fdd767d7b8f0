import type { ReactElement } from 'react';
import { View } from 'react-native';

import Icon from './Icon';
import RowContent, { type RowContentProps } from './RowContent';
import SpringPressable from './SpringPressable';

type ListRowProps = RowContentProps & {
  /** Makes the row a button, with a chevron unless `accessory` is given. */
  onPress?: () => void;
};

export default function ListRow({ onPress, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View accessible>
        <RowContent {...content} />
      </View>
    );
  }

  return (
    <SpringPressable
      isWide
      aria-label={content.title}
      aria-valuetext={content.value}
      accessibilityHint={content.subtitle}
      onPress={() => onPress()}
    >
      <RowContent accessory={<Icon name="chevron-forward" color="textSecondary" />} {...content} />
    </SpringPressable>
  );
}
