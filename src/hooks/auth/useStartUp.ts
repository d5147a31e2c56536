import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openNotice } from '../../navigation/openNotice';
import { session } from '../../services/background/session';

/** Starts the session, which keeps running after an unmount. */
export function useStartUp() {
  const { mutate, isSuccess, error } = useMutation({
    mutationFn: () => session.start(openNotice),
  });
  useEffect(() => mutate(), [mutate]);
  return { isDone: isSuccess, error, retry: () => mutate() };
}
