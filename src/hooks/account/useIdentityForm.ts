import { zodResolver } from '@hookform/resolvers/zod';
import { identityFields, identityForm, issuesIn, type IdentityChanges } from '@huacal/contract';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { identityQuery, refreshIdentity } from '../../services/auth/identity.service';
import { useLanguage } from '../shared/useLanguage';
import { useRefreshOn } from '../shared/useRefreshOn';

const useIdentity = () => useQuery(identityQuery);

export function useIsClabeMissing(): boolean {
  useRefreshOn('account:changed', refreshIdentity);
  return useIdentity().data?.clabe === null;
}

/** The legal, bank and emergency fields of an application or of Profile. */
export function useIdentityForm({ requiresLegalName }: { requiresLegalName: boolean }) {
  const { t } = useTranslation('identity');
  const query = useIdentity();
  const schema = identityForm.refine(values => !requiresLegalName || values.legalName, {
    path: ['legalName'],
    error: t('missingLegalName'),
  });
  const { control, handleSubmit, formState } = useForm<IdentityChanges>({
    resolver: zodResolver(schema, issuesIn(useLanguage())),
    values: Object.fromEntries(identityFields.map(field => [field, query.data?.[field] ?? ''])),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields } = formState;
  const editedFields = identityFields.filter(field => dirtyFields[field]);

  return {
    query,
    control,
    isDirty: editedFields.length > 0,
    /** Passes only the edited fields, so that a stale form cannot undo another phone's change. */
    submit: (onValid: (changes: IdentityChanges) => void) =>
      handleSubmit(values =>
        onValid(Object.fromEntries(editedFields.map(field => [field, values[field]]))),
      )(),
  };
}

export type IdentityControl = ReturnType<typeof useIdentityForm>['control'];
