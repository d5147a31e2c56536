import { useMutation } from '@tanstack/react-query';
import type { PhotoSource } from '../../ports/camera';
import type { LocalFile } from '../../ports/files';
import { getPorts } from '../../services/core/ports';

export function usePhotoPicker(onPicked: (file: LocalFile) => void) {
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => getPorts().camera.pick(source),
    onSuccess: pick => pick.status === 'picked' && onPicked(pick.file),
  });
  return {
    pick: picking.mutate,
    busySource: picking.isPending ? picking.variables : undefined,
    outcome: picking.isError ? 'failed' : picking.data?.status,
    openSettings: () => getPorts().device.openSettings(),
  };
}
