import { formatPesos } from '@huacal/contract';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { HandoverForm } from '../../hooks/money/useHandovers';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import {
  AppText,
  Banner,
  Button,
  Column,
  FormPesoField,
  IconDisc,
  Row,
  Sheet,
  Well,
} from '../shared';

export function HandoverSheet({ form }: { form: HandoverForm }) {
  const { t } = useTranslation(['money', 'common']);
  const isOnline = useIsOnline();
  const amount = formatPesos(form.holding?.heldCents ?? 0);
  return (
    <Sheet
      visible={form.isOpen}
      onClose={form.close}
      title={t('handover.title')}
      footer={
        <Button
          label={t('handover.record')}
          busy={form.isSending}
          disabled={!isOnline}
          reason={t('common:needsConnection')}
          onPress={form.submit}
        />
      }
    >
      <Well>
        <Row gap="md">
          <IconDisc icon={Store} tone="amber" square />
          <Column grow>
            <AppText weight="bold">{form.holding?.storeName}</AppText>
            <AppText variant="caption" color="muted">
              {t('handover.holding', { amount })}
            </AppText>
          </Column>
        </Row>
      </Well>
      <FormPesoField
        large
        control={form.control}
        name="amountCents"
        label={t('handover.amount')}
        hint={t('handover.hint')}
        invalidMessage={t('handover.range', { amount })}
      />
      {form.error && <Banner tone="red" message={messageOf(form.error)} />}
    </Sheet>
  );
}
