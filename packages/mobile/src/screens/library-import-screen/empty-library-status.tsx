import { Button, StatusView } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { useUnplayableSongs } from '../../hooks/use-unplayable-songs';

interface EmptyLibraryStatusProps {
  playableCount: number;
  onRefresh(): void;
}

/** Explains a completed scan that began no reign. */
export function EmptyLibraryStatus({ playableCount, onRefresh }: EmptyLibraryStatusProps) {
  const { t } = useTranslation('libraryImport');
  const unplayableCount = useUnplayableSongs().songs.length;
  const isEmpty = playableCount + unplayableCount === 0;

  return (
    <StatusView
      icon="music"
      headingLevel={1}
      title={t('empty.title')}
      message={t(isEmpty ? 'empty.noSongs' : 'empty.noEligibleSongs')}
    >
      <Button icon="refresh-cw" label={t('refresh')} onPress={onRefresh} />
    </StatusView>
  );
}
