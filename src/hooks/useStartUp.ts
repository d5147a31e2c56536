import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { restoreLanguage } from '../services/auth/language.service';
import { resumeSignIn } from '../services/auth/signIn.service';
import { keepConnected } from '../services/core/connection';

/** Reads what the phone has stored, and from then on keeps the app connected. */
export function useStartUp() {
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: () => restoreLanguage().then(resumeSignIn),
  });
  useEffect(() => mutate(), [mutate]);
  useEffect(keepConnected, []);
  return { isDone: isSuccess, error, retry: () => mutate() };
}
