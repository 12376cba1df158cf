import type { RecoveredDeletion } from '@regnal/core/warrants';
import { NoticeBanner } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { isolateText } from '../hooks/use-song-text';

const MAX_TITLE_LENGTH = 48;

export function RecoveryNotice({ deletion }: { deletion: RecoveredDeletion }) {
  const { t } = useTranslation('companion');
  const characters = [...(deletion.title.trim() || t('song.unknownTitle'))];
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  const title = isolateText(characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis);

  return deletion.isDeleted ? (
    <NoticeBanner icon="check" tone="success" message={t('recovery.deleted', { title })} />
  ) : (
    <NoticeBanner icon="info" tone="accent" message={t('recovery.kept', { title })} />
  );
}
