import type { CompanionErrorCode, CompanionState } from '@regnal/core/warrants';
import { Button, ErrorText, LogoIcon, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenteredContent } from '../../components/centered-content';
import { WindowFrame } from '../../components/window-frame';
import { getProblem } from '../../problems';
import { CodeInput } from './code-input';
import { usePairingForm } from './use-pairing-form';

function getErrorKey(errorCode: CompanionErrorCode) {
  if (errorCode === 'code_expired' || errorCode === 'rate_limited') return errorCode;
  if (errorCode === 'code_invalid' || errorCode === 'invalid_request') return 'code_invalid';
  const problem = getProblem(errorCode);
  return problem === 'offline' || problem === 'storage' ? problem : 'unknown';
}

export function PairingScreen({ errorCode }: Pick<CompanionState, 'errorCode'>) {
  const { t } = useTranslation('companion', { keyPrefix: 'pairing' });
  const form = usePairingForm();

  return (
    <WindowFrame>
      <CenteredContent>
        <View className="items-center">
          <LogoIcon size={60} />
          <Text role="heading" aria-level={1} variant="title" color="primary" className="mt-5">
            {t('title')}
          </Text>
          <Text color="mutedForeground" className="mt-1.5 text-center">
            {t('instructions')}
          </Text>
          <View className="mt-6 w-[322px] selection:bg-transparent">
            <CodeInput
              label={t('codeLabel')}
              code={form.code}
              onInput={form.addCharacters}
              onBackspace={form.deleteLastCharacter}
              onSubmit={form.submitCode}
            />
          </View>
          <View className="min-h-14 justify-center">
            {errorCode === 'unauthorized' ? (
              <Text role="status" variant="small" color="accent">
                {t('revoked')}
              </Text>
            ) : (
              errorCode &&
              form.isSubmitted &&
              !form.isPairing && <ErrorText>{t(`errors.${getErrorKey(errorCode)}`)}</ErrorText>
            )}
          </View>
          <View className="w-[322px]">
            <Button
              label={t('submit')}
              isDisabled={!form.isComplete}
              isLoading={form.isPairing}
              onPress={form.submitCode}
            />
          </View>
        </View>
      </CenteredContent>
    </WindowFrame>
  );
}
