import { Button, type IconName, Skeleton, SongRowShapes, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import type { AsyncResult } from '../hooks/use-async-value';
import { getErrorText } from '../i18n/error-text';

interface SongListStatusProps {
  result: AsyncResult<unknown>;
  empty: { icon: IconName; title: string; message: string };
  onRetry(): void;
}

/** Replaces a list of songs while it loads, after it fails to load, and when it is empty. */
export function SongListStatus({ result, empty, onRetry }: SongListStatusProps) {
  const { t } = useTranslation();

  switch (result.status) {
    case 'loading':
      return (
        <Skeleton label={t('songList.loading')}>
          <SongRowShapes />
        </Skeleton>
      );
    case 'failed':
      return (
        <StatusView
          icon="alert-circle"
          iconColor="danger"
          title={t('songList.failed')}
          message={getErrorText(result.errorCode)}
        >
          <Button label={t('retry')} onPress={onRetry} />
        </StatusView>
      );
    case 'loaded':
      return <StatusView {...empty} />;
  }
}
