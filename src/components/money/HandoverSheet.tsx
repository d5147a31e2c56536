import { formatPesos, type Holding } from '@huacal/contract';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useHandoverForm } from '../../hooks/money/useHandovers';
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

interface HandoverSheetProps {
  role: 'driver' | 'store';
  holding: Holding;
  visible: boolean;
  onClose: () => void;
}

/** Records one handover. Give it a new `key` each time that it opens. */
export function HandoverSheet({ role, holding, visible, onClose }: HandoverSheetProps) {
  const { t } = useTranslation(['money', 'cash', 'common']);
  const isOnline = useIsOnline();
  const form = useHandoverForm(role, holding, onClose);
  const amount = formatPesos(holding.heldCents);
  const isDriver = role === 'driver';
  const copyGroup = isDriver ? 'handover' : 'cash:receipt';
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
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
            <AppText weight="bold">{getOtherPartyName(holding, role)}</AppText>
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
