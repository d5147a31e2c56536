import type { UpdateRequirement } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { getPorts } from '../../services/core/ports';

/** `openLink` is undefined when the operator has set no address for this platform. */
export function useUpdateLink({ androidUrl, iosUrl }: UpdateRequirement) {
  const url = Platform.OS === 'ios' ? iosUrl : androidUrl;
  const { mutate, isError } = useMutation({
    mutationFn: (target: string) => getPorts().device.openInBrowser(target),
  });
  return { openLink: url ? () => mutate(url) : undefined, hasFailed: isError };
}
