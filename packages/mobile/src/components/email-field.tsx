import type { AppErrorCode } from '@regnal/core';
import { TextField } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../i18n/error-text';

interface EmailFieldProps {
  value: string;
  errorCode: AppErrorCode | null;
  onChange(value: string): void;
  onSubmit(): void;
}

export function EmailField({ value, errorCode, onChange, onSubmit }: EmailFieldProps) {
  const { t } = useTranslation();

  return (
    <TextField
      icon="mail"
      label={t('emailAddress')}
      value={value}
      error={errorCode && getErrorText(errorCode)}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}
