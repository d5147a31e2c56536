import { zodResolver } from '@hookform/resolvers/zod';
import {
  canTransition,
  issuesIn,
  limits,
  listProblemReasons,
  problemForm,
  type Order,
  type Role,
} from '@huacal/contract';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/shared/useLanguage';
import { useSheet } from '../../hooks/shared/useSheet';
import { useOrderStep } from '../../hooks/orders/useOrderStep';
import { CancelInsteadOfReport } from '../cancellation/CancelInsteadOfReport';
import { AppText, Banner, Button, Chip, ChipRow, FieldError, FormField, Sheet } from '../shared';
import { OrderProblems } from './OrderProblems';

/** The way to put an order before the operator, under the problems that it already has. */
export const ReportProblem = memo(function ReportProblemBody({
  order,
  role,
  listsProblems = true,
}: {
  order: Order;
  role: Role;
  /** False on a screen that shows `OrderProblems` higher up. */
  listsProblems?: boolean;
}) {
  const { t } = useTranslation('problem');
  const sheet = useSheet<void>();
  return (
    <>
      {listsProblems && <OrderProblems order={order} role={role} />}
      <Button label={t('report')} icon={Flag} variant="link" compact onPress={sheet.open} />
      {sheet.hasOpened && (
        <ProblemSheet
          key={sheet.key}
          order={order}
          role={role}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
});

interface ProblemSheetProps {
  order: Order;
  role: Role;
  visible: boolean;
  onClose: () => void;
}

function ProblemSheet({ order, role, visible, onClose }: ProblemSheetProps) {
  const { t } = useTranslation(['problem', 'common', 'amend']);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(problemForm, issuesIn(useLanguage())),
    defaultValues: { note: '' },
  });
  const chosen = useController({ control, name: 'reason' });
  const report = useOrderStep('reportProblem', order.id, {
    inModal: visible,
    done: t('sent'),
    onDone: onClose,
  });

  return (
    <Sheet
      visible={visible}
      title={t('report')}
      dirty={formState.dirtyFields.note}
      onClose={onClose}
      footer={
        <>
          {report.failure ? <Banner tone="red" message={report.failure} /> : null}
          <Button
            label={t('send')}
            reason={t('common:needsConnection')}
            onPress={() => handleSubmit(report.take)()}
            {...report.button}
          />
        </>
      }
    >
      <AppText weight="bold">{t('what')}</AppText>
      <ChipRow label={t('what')}>
        {listProblemReasons(role, order.fulfillment).map(reason => (
          <Chip
            key={reason}
            label={t(`reason.${reason}`)}
            selected={chosen.field.value === reason}
            onPress={() => chosen.field.onChange(reason)}
          />
        ))}
      </ChipRow>
      {chosen.fieldState.error && <FieldError message={t('chooseOne')} />}
      {chosen.field.value === 'out_of_stock' && canTransition(order, role, 'amend') && (
        <Banner message={t('amendInstead', { action: t('amend:start') })} />
      )}
      <CancelInsteadOfReport order={order} reason={chosen.field.value} onDone={onClose} />
      <FormField
        control={control}
        name="note"
        label={t('note')}
        maxLength={limits.comment}
        multiline
        showCount
      />
    </Sheet>
  );
}
