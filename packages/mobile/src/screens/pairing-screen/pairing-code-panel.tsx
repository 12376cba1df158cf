import {
  Button,
  CodeCells,
  formatDuration,
  Icon,
  Pressable,
  ProgressBar,
  Spinner,
  Text,
} from '@regnal/ui';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAsyncValue } from '../../hooks/use-async-value';
import { useClient } from '../../hooks/use-client';
import { useNow } from '../../hooks/use-now';
import { useServices } from '../../hooks/use-services';
import { getErrorText } from '../../i18n/error-text';
import { useCopyText } from './use-copy-text';

/** Requests a code when it mounts, and another whenever one expires. */
export function PairingCodePanel() {
  const { t } = useTranslation(['pairing', 'common']);
  const { account } = useClient();
  const { clock } = useServices();

  const createCode = useCallback(async () => {
    const { code, expiresInSeconds } = await account.createPairingCode();
    // The server's `expiresAt` would be wrong on a device whose clock is off.
    const lifetimeMs = expiresInSeconds * 1_000;
    return { code, lifetimeMs, expiresAt: clock.now() + lifetimeMs };
  }, [account, clock]);
  const { result, reload } = useAsyncValue(createCode);

  switch (result.status) {
    case 'loading':
      return (
        <View role="status" className="items-center gap-3">
          <Spinner />
          <Text color="mutedForeground">{t('code.loading')}</Text>
        </View>
      );
    case 'failed':
      return (
        <View className="gap-2 py-5">
          <Text variant="subheading" className="text-center">
            {t('code.failed')}
          </Text>
          <Text role="alert" color="mutedForeground" className="mb-2 text-center">
            {getErrorText(result.errorCode)}
          </Text>
          <Button label={t('common:retry')} onPress={reload} />
        </View>
      );
    case 'loaded':
      return <CodeWithCountdown {...result.value} onExpire={reload} />;
  }
}

interface CodeWithCountdownProps {
  code: string;
  lifetimeMs: number;
  expiresAt: number;
  onExpire(): void;
}

function CodeWithCountdown({ code, lifetimeMs, expiresAt, onExpire }: CodeWithCountdownProps) {
  const { t } = useTranslation('pairing', { keyPrefix: 'code' });
  const copyText = useCopyText();
  const remainingMs = expiresAt - useNow(1_000);
  const isExpired = remainingMs <= 0;

  useEffect(() => {
    if (isExpired) onExpire();
  }, [isExpired, onExpire]);

  return (
    <View className="pb-2.5 pt-5">
      <Text color="mutedForeground" className="mb-3.5 text-center">
        {t('prompt')}
      </Text>
      <CodeCells code={code} label={t('label', { characters: [...code].join(' ') })} />
      <View className="mt-5">
        <ProgressBar fraction={remainingMs / lifetimeMs} height={3} />
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="timer" color="mutedForeground" isTabular>
          {t('expiresIn', { duration: formatDuration(remainingMs) })}
        </Text>
        <Pressable
          label={t('copyLabel')}
          className="min-h-touch-target flex-row items-center gap-1.5 rounded-sm"
          onPress={() => copyText(code, t('copied'))}
        >
          <Icon name="copy" size={16} />
          <Text variant="bodyStrong">{t('copy')}</Text>
        </Pressable>
      </View>
    </View>
  );
}
