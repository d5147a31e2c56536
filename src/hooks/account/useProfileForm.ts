import { zodResolver } from '@hookform/resolvers/zod';
import { issuesIn, profileForm } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { updateMe } from '../../services/auth/account.service';
import { useLanguage } from '../shared/useLanguage';
import { useMe } from './useMe';

/** Name and e-mail, for the Name step and for Profile. */
export function useProfileForm(onSaved?: () => void) {
  const me = useMe();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(profileForm, issuesIn(useLanguage())),
    // A field follows another phone's change until it is edited here.
    values: { name: me.name ?? '', email: me.email ?? '' },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
  const { dirtyFields } = formState;
  const save = useMutation({ mutationFn: updateMe, onSuccess: onSaved });
  const submit = handleSubmit(({ name, email }) =>
    save.mutate({
      ...(dirtyFields.name && { name }),
      ...(dirtyFields.email && { email }),
      // The Name step completes the sign-up, whose first screen showed the terms.
      ...(me.name === null && { acceptsTerms: true }),
    }),
  );

  return {
    control,
    setFocus,
    submit: () => submit(),
    isSaving: save.isPending,
    isUnsaved: Object.keys(dirtyFields).length > 0 && !save.isSuccess,
    failure: save.error,
  };
}
