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
    defaultValues: { name: me.name ?? '', email: me.email ?? '' },
  });
  const save = useMutation({ mutationFn: updateMe, onSuccess: onSaved });

  return {
    control,
    setFocus,
    submit: () => handleSubmit(values => save.mutate(values))(),
    isSaving: save.isPending,
    isUnsaved: formState.isDirty && !save.isSuccess,
    failure: save.error,
  };
}
