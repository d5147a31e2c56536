import { zodResolver } from '@hookform/resolvers/zod';
import { issuesIn, sameEveryDay, storeForm, type OwnStore, type StoreForm } from '@huacal/contract';
import { hashKey, useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { LocalFile } from '../../ports/files';
import { messageOf } from '../../services/core/ApiError';
import { queueEdit } from '../../services/store/edits.service';
import { applyAsStore } from '../../services/store/store.service';
import { useIsOnline } from '../../state/link';
import { useOutboxEntries } from '../../state/outbox';
import { showToast } from '../../state/toasts';
import { applySettings, diffSettings } from '../../services/store/settingsChanges';
import type { StoreEdit } from '../../services/store/storeEdit';
import { useIdentityForm } from '../account/useIdentityForm';
import { useLanguage } from '../shared/useLanguage';
import { useTown } from '../shared/useTown';
import { useOwnStore } from './useOwnStore';

function useStoreFields(defaultValues: DefaultValues<StoreForm>) {
  return useForm<StoreForm>({
    resolver: zodResolver(storeForm, issuesIn(useLanguage())),
    defaultValues,
  });
}

export type StoreControl = ReturnType<typeof useStoreFields>['control'];

const USUAL_HOURS = sameEveryDay([{ open: '09:00', close: '21:00' }]);

/** A refused applicant starts from what they sent. */
export function useStoreApplication(refused: OwnStore | undefined, onInvalid: () => void) {
  const { takesCards } = useTown();
  const { control, handleSubmit, formState } = useStoreFields(
    refused
      ? storeForm.parse(refused)
      : {
          name: '',
          category: 'restaurant',
          addressText: '',
          hours: USUAL_HOURS,
          minOrderCents: 0,
          feePerKmCents: 0,
          includedMeters: 0,
          allowsPickup: false,
          acceptsCard: takesCards,
        },
  );
  const identity = useIdentityForm({ requiresLegalName: true });
  const sending = useMutation({ mutationFn: applyAsStore });
  const submit = handleSubmit(
    values => identity.submit(changes => sending.mutate({ ...values, ...changes })),
    // The map is no text field, so the form cannot bring it into view by focusing it.
    errors => errors.lat && onInvalid(),
  );
  return {
    control,
    identityControl: identity.control,
    submit: () => submit(),
    isSending: sending.isPending,
    isUnsaved:
      (Object.keys(formState.dirtyFields).length > 0 || identity.isDirty) && !sending.isSuccess,
    failure: sending.error && messageOf(sending.error),
  };
}

function withEdit(store: OwnStore, edit: StoreEdit): OwnStore {
  if (edit.kind === 'setPicture') {
    return { ...store, [`${edit.id}Url`]: edit.file.uri };
  }
  return edit.kind === 'updateStore' ? applySettings(store, edit.changes) : store;
}

export function useStoreSettings(loaded: OwnStore) {
  const { t } = useTranslation('catalog');
  const isOnline = useIsOnline();
  // Read here, so that a sent edit and the store that includes it arrive in the same render.
  const saved = useOwnStore().data ?? loaded;
  const queue = useOutboxEntries('storeEdit');
  const store = queue.map(({ edit }) => edit).reduce(withEdit, saved);
  const latest = storeForm.parse(store);
  const [baseline, setBaseline] = useState(latest);
  const { control, handleSubmit, formState, reset, getValues } = useStoreFields(baseline);

  // The form follows another phone's changes, except in what was edited here and not yet saved.
  useEffect(() => {
    if (hashKey([latest]) !== hashKey([baseline])) {
      const { changes } = diffSettings(baseline, getValues());
      setBaseline(latest);
      reset(latest);
      reset(applySettings(latest, changes), { keepDefaultValues: true });
    }
  }, [latest, baseline, getValues, reset]);

  const submit = handleSubmit(values => {
    const diff = diffSettings(baseline, values);
    setBaseline(values);
    reset(values);
    queueEdit({
      edit: { kind: 'updateStore', id: 'settings', ...diff },
      subject: t('settings.title'),
    });
    showToast(t(isOnline ? 'queue.sending' : 'queue.whenBack'), isOnline ? 'neutral' : 'amber');
  });

  return {
    store,
    control,
    submit: () => submit(),
    isUnsaved: formState.isDirty,
    setPicture: (id: 'logo' | 'cover', file: LocalFile) =>
      queueEdit({ edit: { kind: 'setPicture', id, file }, subject: t(`settings.${id}`) }),
  };
}
