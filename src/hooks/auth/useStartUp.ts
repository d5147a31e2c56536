import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openNotice } from '../../navigation/openNotice';
import { restoreLanguage } from '../../services/auth/language.service';
import { resumeSignIn } from '../../services/auth/signIn.service';
import { startBackgroundTasks } from '../../services/background/tasks';

/** Starts the background tasks, then restores the stored language and sign-in. */
export function useStartUp() {
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: () => restoreLanguage().then(resumeSignIn),
  });
  useEffect(() => startBackgroundTasks(openNotice), []);
  useEffect(() => mutate(), [mutate]);
  return { isDone: isSuccess, error, retry: () => mutate() };
}
