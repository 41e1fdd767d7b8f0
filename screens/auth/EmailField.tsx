import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import FormTextField from '@/components/FormTextField';
import { useTranslation } from '@/hooks/useTranslation';

type EmailFieldProps<Values extends FieldValues> = Pick<
  TextInputProps,
  'returnKeyType' | 'onSubmitEditing'
> & { control: Control<Values>; name: FieldPath<Values> };

export default function EmailField<Values extends FieldValues>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      invalidMessage={t('auth.errors.invalidEmail')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      maxFontSizeMultiplier={1.4}
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      submitBehavior={props.returnKeyType === 'next' ? 'submit' : 'blurAndSubmit'}
      {...props}
    />
  );
}
