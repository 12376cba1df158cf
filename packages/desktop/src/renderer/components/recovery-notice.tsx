import type { RecoveredDeletion } from '@regnal/core/warrants';
import { NoticeBanner } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { useSongText } from '../hooks/use-song-text';
import { isolateText, truncateText } from '../text-format';

const MAX_TITLE_LENGTH = 48;

export function RecoveryNotice({ deletion }: { deletion: RecoveredDeletion }) {
  const { t } = useTranslation('companion');
  const { getTitle } = useSongText();
  const title = isolateText(truncateText(getTitle(deletion), MAX_TITLE_LENGTH));

  return deletion.isDeleted ? (
    <NoticeBanner icon="check" tone="success" message={t('recovery.deleted', { title })} />
  ) : (
    <NoticeBanner icon="info" tone="accent" message={t('recovery.kept', { title })} />
  );
}
