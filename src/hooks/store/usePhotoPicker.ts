import { useMutation } from '@tanstack/react-query';
import type { PhotoSource } from '../../ports/camera';
import type { LocalFile } from '../../ports/files';
import { getPorts } from '../../services/core/ports';
import { runWithoutModals } from '../shared/useModalLock';

/** Call it outside the sheet that shows its buttons: iOS unmounts a sheet's children during a pick. */
export function usePhotoPicker(onPicked: (file: LocalFile) => void) {
  const picking = useMutation({
    mutationFn: (source: PhotoSource) => runWithoutModals(() => getPorts().camera.pick(source)),
    onSuccess: pick => pick.status === 'picked' && onPicked(pick.file),
  });
  return {
    pick(source: PhotoSource) {
      if (!picking.isPending) {
        picking.mutate(source);
      }
    },
    busySource: picking.isPending ? picking.variables : undefined,
    outcome: picking.isError ? 'failed' : picking.data?.status,
    openSettings: () => getPorts().device.openSettings(),
  };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
