import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../state/link';
import { Tag } from '../../shared';

/** With good signal an edit is through before this, and the row does not flicker. */
const PATIENCE_MS = 800;

export function EditMark({ mark }: { mark: 'pending' | 'refused' }) {
  const { t } = useTranslation('catalog');
  const isOnline = useIsOnline();
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  if (mark === 'refused') {
    return <Tag tone="red" icon={CircleAlert} label={t('queue.mark.refused')} />;
  }
  return (isSlow || !isOnline) && <Tag tone="amber" icon={Clock} label={t('queue.mark.pending')} />;
}
