import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import FormTextField from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { useTranslation } from '@/hooks/useTranslation';
import { MIN_PASSWORD_LENGTH, passwordSchema } from '@contract/textInput';

type NewPasswordFieldProps<Values extends FieldValues> = Pick<
  TextFieldProps,
  'label' | 'icon' | 'readOnly' | 'returnKeyType' | 'onSubmitEditing'
> & { control: Control<Values>; name: FieldPath<Values> };

/** For a value that `passwordSchema` validates. */
export default function NewPasswordField<Values extends FieldValues>(
  props: NewPasswordFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      hint={t('auth.signUp.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      invalidMessage={t('auth.signUp.passwordInvalid', {
        min: MIN_PASSWORD_LENGTH,
        max: String(passwordSchema.maxLength),
      })}
      isPassword
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
