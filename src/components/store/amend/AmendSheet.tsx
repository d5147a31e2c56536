import {
  formatGrams,
  formatLine,
  getLineTotal,
  limits,
  type Order,
  type OrderItem,
} from '@huacal/contract';
import Undo from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAmendmentForm, type AmendmentForm } from '../../../hooks/store/useAmendmentForm';
import {
  AmountRow,
  AppText,
  Banner,
  Button,
  Column,
  Field,
  Segments,
  Sheet,
  Stepper,
  ToggleRow,
} from '../../shared';
import { ReplacementFields } from './ReplacementFields';
import { ReplacementSearch } from './ReplacementSearch';

interface AmendSheetProps {
  order: Order;
  item: OrderItem;
  visible: boolean;
  onClose: () => void;
}

const SUBMIT_LABELS = {
  quantity: 'sheet.save',
  weight: 'sheet.save',
  replace: 'replace.send',
  remove: 'sheet.remove',
} as const;

/** Lowers, weighs, replaces or removes one line of an accepted order. */
export function AmendSheet({ order, item, visible, onClose }: AmendSheetProps) {
  const { t } = useTranslation('amend');
  const form = useAmendmentForm(order, item, visible, onClose);
  const { mode, preview, cancelsOrder } = form;

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={item.nameSnapshot}
      footer={
        <>
          {form.failure ? <Banner tone="red" message={form.failure} /> : null}
          {preview && mode !== 'remove' && (
            <AmountRow label={t('sheet.linePrice')} cents={getLineTotal(preview.line)} />
          )}
          {preview && !cancelsOrder && (
            <AmountRow label={t('sheet.newTotal')} cents={preview.totalCents} total />
          )}
          <Button
            label={t(cancelsOrder ? 'sheet.removeLast' : SUBMIT_LABELS[mode])}
            variant={cancelsOrder ? 'danger' : 'main'}
            {...form.submitButton}
          />
        </>
      }
    >
      <AppText variant="caption" color="muted">
        {t('line.ordered', { line: formatLine(item.original ?? item) })}
      </AppText>
      <Segments
        label={t('sheet.action')}
        options={form.modes.map(value => ({ value, label: t(`sheet.mode.${value}`) }))}
        value={mode}
        onChange={form.setMode}
      />
      <ModeFields storeId={order.storeId} item={item} form={form} />
      {form.soldOut && preview && (
        <ToggleRow
          label={t('sheet.soldOut')}
          detail={t('sheet.soldOutDetail', { name: item.nameSnapshot })}
          style={styles.toggle}
          {...form.soldOut}
        />
      )}
      {(item.original || item.proposal) && (
        <Button variant="quiet" icon={Undo} label={t('sheet.restore')} {...form.restoreButton} />
      )}
    </Sheet>
  );
}

interface ModeFieldsProps {
  storeId: string;
  item: OrderItem;
  form: AmendmentForm;
}

function ModeFields({ storeId, item, form }: ModeFieldsProps) {
  const { t } = useTranslation('amend');
  const { agreed, grams, draft, isSubmitted } = form;

  switch (form.mode) {
    case 'quantity':
      return (
        <Column gap="xs">
          <AppText weight="bold">{t('sheet.quantity')}</AppText>
          <Stepper
            label={t('sheet.mode.quantity')}
            value={form.qty}
            min={1}
            max={agreed.qty}
            onChange={form.setQty}
          />
        </Column>
      );
    case 'weight':
      return (
        <Field
          large
          label={t('sheet.grams')}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={12}
          value={form.gramsText}
          onChangeText={form.setGramsText}
          trailing={grams !== null && <AppText color="muted">{formatGrams(grams)}</AppText>}
          hint={(grams ?? 0) > (agreed.grams ?? 0) ? t('sheet.heavier') : undefined}
          error={
            isSubmitted && grams === null
              ? t('sheet.gramsInvalid', { max: formatGrams(limits.lineGrams) })
              : undefined
          }
        />
      );
    case 'replace':
      return draft ? (
        <ReplacementFields
          item={item}
          draft={draft}
          isSubmitted={isSubmitted}
          onChange={form.setDraft}
        />
      ) : (
        <ReplacementSearch storeId={storeId} item={item} onChoose={form.setDraft} />
      );
    case 'remove':
      return form.cancelsOrder ? (
        <Banner tone="red" message={t('sheet.lastLine')} />
      ) : (
        <AppText>{t('sheet.removal')}</AppText>
      );
  }
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: 0 },
});
