import { formatPesos } from '@huacal/contract';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { HandoverForm } from '../../hooks/money/useHandovers';
import { messageOf } from '../../services/core/ApiError';
import { getOtherPartyName } from '../../services/money/parties';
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
  const { t } = useTranslation(['money', 'cash', 'common']);
  const isOnline = useIsOnline();
  const amount = formatPesos(form.holding?.heldCents ?? 0);
  const isDriver = form.role === 'driver';
  const copyGroup = isDriver ? 'handover' : 'cash:receipt';
  return (
    <Sheet
      visible={form.isOpen}
      onClose={form.close}
      title={t(`${copyGroup}.title`)}
      footer={
        <Button
          label={t(`${copyGroup}.record`)}
          busy={form.isSending}
          disabled={!isOnline}
          reason={t('common:needsConnection')}
          onPress={form.submit}
        />
      }
    >
      <Well>
        <Row gap="md">
          <IconDisc icon={isDriver ? Store : Motorbike} tone="amber" square />
          <Column grow>
            <AppText weight="bold">
              {form.holding && getOtherPartyName(form.holding, form.role)}
            </AppText>
            <AppText variant="caption" color="muted">
              {t(`${copyGroup}.holding`, { amount })}
            </AppText>
          </Column>
        </Row>
      </Well>
      <FormPesoField
        large
        control={form.control}
        name="amountCents"
        label={t(`${copyGroup}.amount`)}
        hint={t(`${copyGroup}.hint`)}
        invalidMessage={t('handover.range', { amount })}
      />
      {form.error && <Banner tone="red" message={messageOf(form.error)} />}
    </Sheet>
  );
}
