import type { Earnings } from '@huacal/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';
import { earningsQuery, refreshMoney } from '../../services/money/money.service';
import { statementOf } from '../../services/money/statement';
import { serverNow } from '../../state/link';
import { useLanguage } from '../shared/useLanguage';
import { useRefreshOn } from '../shared/useRefreshOn';
import { useResident } from '../account/useResident';

export function useEarnings(weeksAgo = 0) {
  useRefreshOn('money:changed', refreshMoney);
  return useQuery(earningsQuery(weeksAgo));
}

export function useShareStatement() {
  const { t } = useTranslation('money');
  const { me, town } = useResident();
  const reader = { name: me.name ?? '', language: useLanguage(), timeZone: town.timeZone };
  return useMutation({
    mutationFn: (week: Earnings) =>
      getPorts().files.shareText(
        t('statement.title'),
        statementOf(week, { ...reader, now: serverNow() }),
      ),
    onError: showFailure,
  });
}
