import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import FormTextField from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { useTranslation } from '@/hooks/useTranslation';

type CurrentPasswordFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  'label' | 'hint' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> & { control: Control<Values>; name: FieldPath<Values> };

export default function CurrentPasswordField<Values extends FieldValues>(
  props: CurrentPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      invalidMessage={t('auth.signIn.passwordMissing')}
      icon="lock-closed-outline"
      isPassword
      autoComplete="current-password"
      {...props}
    />
  );
}
