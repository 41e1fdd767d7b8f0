import type { ReactElement } from 'react';

import Icon, { type IconName } from './Icon';
import RowContent, { type RowContentProps } from './RowContent';
import SpringPressable from './SpringPressable';

type ChoiceRowProps = Pick<RowContentProps, 'title' | 'subtitle'> & {
  role?: 'radio' | 'checkbox';
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

const ICONS = {
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} satisfies Record<string, Record<string, IconName>>;

export default function ChoiceRow({
  role = 'radio',
  isChecked,
  isDisabled = false,
  onPress,
  ...content
}: ChoiceRowProps): ReactElement {
  const icon = (
    <Icon
      name={ICONS[role][isChecked ? 'checked' : 'unchecked']}
      size={26}
      color={isChecked ? 'primary' : 'fieldBorder'}
    />
  );

  return (
    <SpringPressable
      isWide
      role={role}
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={content.subtitle}
      disabled={isDisabled}
      onPress={() => onPress()}
    >
      <RowContent {...content} icon={icon} />
    </SpringPressable>
  );
}
