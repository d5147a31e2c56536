import { formatPesos, limits, type Handover } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useHandoverAnswer } from '../../hooks/money/useHandovers';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { messageOf } from '../../services/core/ApiError';
import { useIsOnline } from '../../state/link';
import {
  AppText,
  Banner,
  Button,
  Column,
  FormField,
  InitialDisc,
  Row,
  Sheet,
  Tag,
} from '../shared';
import { AmberCard } from './CashCard';

/** Cash that a driver says they left at the store, for a member to confirm or dispute. */
export function HandoverToAnswer({ handover }: { handover: Handover }) {
  const { t } = useTranslation(['money', 'cash', 'common', 'order', 'staff']);
  const townTime = useTownTime();
  const isOnline = useIsOnline();
  const [isDisputing, setDisputing] = useState(false);
  const closeSheet = () => setDisputing(false);
  const { confirm, dispute, form, submitDispute } = useHandoverAnswer(handover, closeSheet);

  const driver = handover.driverName ?? t('order:deletedPerson');
  const amount = formatPesos(handover.amountCents);
  const claim = t('handover.claim', { driver });
  const confirming = {
    busy: confirm.isPending,
    disabled: !isOnline,
    onPress: () => confirm.mutate(),
  };

  return (
    <AmberCard role="group" aria-label={`${claim} ${amount}`}>
      <Row gap="md">
        <InitialDisc name={driver} variant="driver" />
        <Column grow>
          <AppText variant="caption" color="amber">
            {claim}
          </AppText>
          <Row spread wrap gap="xs">
            <AppText variant="amount">{amount}</AppText>
            <AppText variant="caption" color="muted">
              {townTime(handover.createdAt, 'dayAndTime')}
            </AppText>
          </Row>
        </Column>
      </Row>
      {confirm.error && <Banner tone="red" message={messageOf(confirm.error)} />}
      {handover.status === 'disputed' ? (
        <>
          <Row wrap>
            <Tag tone="red" label={t('cash.disputed')} />
            <AppText variant="caption" color="amber">
              {t(handover.isSuperseded ? 'cash:superseded' : 'cash.underReview')}
            </AppText>
          </Row>
          {handover.staffName && (
            <AppText variant="caption" color="muted">
              {t('staff:cash.answeredBy', { name: handover.staffName })}
            </AppText>
          )}
          {!handover.isSuperseded && (
            <Button variant="quiet" compact label={t('handover.confirmAfterAll')} {...confirming} />
          )}
        </>
      ) : (
        <Row wrap>
          <Button
            variant="quietDanger"
            label={t('handover.dispute')}
            disabled={!isOnline}
            onPress={() => setDisputing(true)}
            style={styles.answer}
          />
          <Button
            variant="green"
            icon={Check}
            label={t('handover.confirm')}
            style={styles.answer}
            {...confirming}
          />
        </Row>
      )}

      <Sheet
        visible={isDisputing}
        onClose={closeSheet}
        dirty={form.formState.isDirty}
        title={t('handover.disputeTitle', { amount })}
        footer={
          <Button
            variant="danger"
            label={t('handover.disputeSend')}
            busy={dispute.isPending}
            disabled={!isOnline}
            reason={t('common:needsConnection')}
            onPress={submitDispute}
          />
        }
      >
        <AppText color="muted">{t('handover.disputeDetail')}</AppText>
        <FormField
          control={form.control}
          name="note"
          label={t('handover.disputeNote')}
          placeholder={t('handover.disputeExample')}
          maxLength={limits.reason}
          showCount
          multiline
        />
        {dispute.error && <Banner tone="red" message={messageOf(dispute.error)} />}
      </Sheet>
    </AmberCard>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
});
