import {
  type CompanionErrorCode,
  type CompanionState,
  PAIRING_CODE_LENGTH,
} from '@regnal/core/warrants';
import { Button, ErrorText, LogoIcon, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CenteredContent } from '../../components/centered-content';
import { MainRegion } from '../../components/main-region';
import { getProblem } from '../../problems';
import { CodeInput } from './code-input';
import { usePairingForm } from './use-pairing-form';

const INSTRUCTIONS_ID = 'pairing-instructions';
const FEEDBACK_ID = 'pairing-feedback';

function getErrorKey(errorCode: CompanionErrorCode) {
  if (errorCode === 'code_expired' || errorCode === 'rate_limited') return errorCode;
  if (errorCode === 'code_invalid' || errorCode === 'invalid_request') return 'code_invalid';
  const problem = getProblem(errorCode);
  return problem === 'offline' || problem === 'storage' ? problem : 'unknown';
}

function PairingError({ errorCode }: { errorCode: CompanionErrorCode }) {
  const { t } = useTranslation('companion', { keyPrefix: 'pairing.errors' });
  const errorKey = getErrorKey(errorCode);
  return (
    <>
      <ErrorText>{t(`${errorKey}.message`)}</ErrorText>
      <Text variant="caption" color="mutedForeground">
        {t(`${errorKey}.hint`)}
      </Text>
    </>
  );
}

export function PairingScreen({ errorCode }: Pick<CompanionState, 'errorCode'>) {
  const { t } = useTranslation('companion', { keyPrefix: 'pairing' });
  const form = usePairingForm();
  const isRefused = form.isSubmitted && !form.isPairing && errorCode !== null;

  return (
    <MainRegion label={t('title')}>
      <CenteredContent>
        <View className="items-center">
          <LogoIcon size={60} />
          <Text role="heading" aria-level={1} variant="title" color="primary" className="mt-5">
            {t('title')}
          </Text>
          <Text id={INSTRUCTIONS_ID} color="mutedForeground" className="mt-1.5 text-center">
            {t('instructions')}
          </Text>
          <View className="mt-6 w-[322px] selection:bg-transparent">
            <CodeInput
              label={t('codeLabel', {
                count: form.code.length,
                length: PAIRING_CODE_LENGTH,
                characters: [...form.code].join(' '),
              })}
              describedBy={`${FEEDBACK_ID} ${INSTRUCTIONS_ID}`}
              code={form.code}
              isRefused={isRefused}
              onInput={form.addCharacters}
              onBackspace={form.deleteLastCharacter}
              onSubmit={form.submitCode}
            />
          </View>
          <View id={FEEDBACK_ID} className="min-h-18 items-center justify-center gap-0.5">
            {isRefused && <PairingError errorCode={errorCode} />}
            {errorCode === 'unauthorized' && (
              <Text role="status" variant="small" color="accent">
                {t('revoked')}
              </Text>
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
          <Text variant="small" color="mutedForeground" className="mt-6 max-w-96 text-center">
            {t('explanation')}
          </Text>
        </View>
      </CenteredContent>
    </MainRegion>
  );
}
