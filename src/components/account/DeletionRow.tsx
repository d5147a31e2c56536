import { formatPesos } from '@huacal/contract';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDeletion } from '../../hooks/account/useDeletion';
import { useResident } from '../../hooks/account/useResident';
import { palette } from '../../theme';
import { Banner, Dialog, ListRow } from '../shared';

const ICONS = { plain: Trash, blocked: Hourglass, moneyOwed: HandCoins };

export function DeletionRow() {
  const { t } = useTranslation(['account', 'common']);
  const { town } = useResident();
  const deletion = useDeletion();
  const { question, debtCents, creditCents, storeName } = deletion;
  const isBlocked = question === 'blocked';
  const amounts = [
    debtCents > 0 && t('deletion.debt', { amount: formatPesos(debtCents) }),
    creditCents > 0 && t('deletion.credit', { amount: formatPesos(creditCents) }),
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon={Trash}
        danger
        label={t('deletion.action')}
        disabled={deletion.isChecking}
        trailing={deletion.isChecking && <ActivityIndicator aria-hidden color={palette.red} />}
        onPress={deletion.begin}
      />
      <Dialog
        visible={deletion.isAsking}
        icon={ICONS[question]}
        tone={isBlocked ? 'amber' : 'red'}
        title={t(`deletion.title.${question}`)}
        message={t(isBlocked ? 'deletion.blocked' : 'deletion.message')}
        confirmLabel={t(question === 'moneyOwed' ? 'deletion.confirmAnyway' : 'deletion.confirm')}
        cancelLabel={deletion.error ? t('common:close') : undefined}
        onConfirm={isBlocked ? undefined : deletion.confirm}
        onClose={deletion.close}
        busy={deletion.isDeleting}
        error={deletion.error}
      >
        {question === 'moneyOwed' && (
          <Banner
            title={amounts.join(' ')}
            message={t('deletion.moneyOwed', { days: town.deletionDays })}
          />
        )}
        {!isBlocked && storeName !== null && <Banner message={t('deletion.store')} />}
      </Dialog>
    </>
  );
}
