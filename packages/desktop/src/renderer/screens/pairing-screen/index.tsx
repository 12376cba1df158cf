import {
  type CompanionErrorCode,
  type CompanionState,
  PAIRING_CODE_LENGTH,
} from '@regnal/core/warrants';
import { Button, ErrorText, LogoIcon, Text } from '@regnal/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenteredContent } from '../../components/centered-content';
import { WindowFrame } from '../../components/window-frame';
import { useBridge } from '../../hooks/use-bridge';
import { useCommand } from '../../hooks/use-command';
import { getProblem } from '../../problems';
import { CodeInput } from './code-input';

function getErrorKey(errorCode: CompanionErrorCode) {
  if (errorCode === 'code_expired' || errorCode === 'rate_limited') return errorCode;
  if (errorCode === 'code_invalid' || errorCode === 'invalid_request') return 'code_invalid';
  const problem = getProblem(errorCode);
  return problem === 'offline' || problem === 'storage' ? problem : 'unknown';
}

export function PairingScreen({ errorCode }: Pick<CompanionState, 'errorCode'>) {
  const { t } = useTranslation('companion', { keyPrefix: 'pairing' });
  const bridge = useBridge();
  const [code, setCode] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [pair, isPairing] = useCommand(() => bridge.pair(code));
  const isComplete = code.length === PAIRING_CODE_LENGTH;

  function editCode(editedCode: string) {
    setCode(editedCode.slice(0, PAIRING_CODE_LENGTH));
    setIsSubmitted(false);
  }

  /** A whole code, or any input after a refused code, replaces what is there. */
  function addCharacters(characters: string) {
    if (characters === '') return;
    const isReplacing = isSubmitted || characters.length >= PAIRING_CODE_LENGTH;
    editCode(isReplacing ? characters : code + characters);
  }

  function submitCode() {
    if (!isComplete || isPairing) return;
    setIsSubmitted(true);
    pair();
  }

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
              code={code}
              onInput={addCharacters}
              onBackspace={() => editCode(code.slice(0, -1))}
              onSubmit={submitCode}
            />
          </View>
          <View className="min-h-14 justify-center">
            {errorCode === 'unauthorized' ? (
              <Text role="status" variant="small" color="accent">
                {t('revoked')}
              </Text>
            ) : (
              errorCode &&
              isSubmitted &&
              !isPairing && <ErrorText>{t(`errors.${getErrorKey(errorCode)}`)}</ErrorText>
            )}
          </View>
          <View className="w-[322px]">
            <Button
              label={t('submit')}
              isDisabled={!isComplete}
              isLoading={isPairing}
              onPress={submitCode}
            />
          </View>
        </View>
      </CenteredContent>
    </WindowFrame>
  );
}
