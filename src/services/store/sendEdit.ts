import { applyEdit, type StoreEdit } from './storeEdit';
import { api } from '../core/api';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { cacheMenu } from './menuCache';
import { ownMenuQuery, refreshOwnMenuSoon } from './menu.service';
import { refreshOwnStore, updateStore } from './store.service';

type MenuEdit = Exclude<StoreEdit, { kind: 'updateStore' | 'setPicture' }>;

/** Returns the edit as the server now has it. */
async function sendMenuEdit(storeId: string, edit: MenuEdit): Promise<MenuEdit> {
  const { id } = edit;
  const params = { id: storeId, sid: id, pid: id };
  switch (edit.kind) {
    case 'addSection':
      await api('addSection', { params, body: { id, name: edit.name } });
      return edit;
    case 'updateSection':
      await api('updateSection', { params, body: edit.changes });
      return edit;
    case 'addProduct':
      await api('addProduct', { params, body: { ...edit.changes, id } });
      return edit;
    case 'updateProduct':
      await api('updateProduct', { params, body: { ...edit.changes, expected: edit.expected } });
      return edit;
    case 'archiveSection':
    case 'archiveProduct':
      await api(edit.kind, { params });
      return edit;
    case 'removePhoto':
      await api('removeProductPhoto', { params });
      return edit;
    case 'setPhoto': {
      const form = await getPorts().files.toForm('photo', edit.file);
      const { photoUrl } = await api('uploadProductPhoto', { params, form });
      return { ...edit, file: { ...edit.file, uri: photoUrl } };
    }
  }
}

/** Sends an edit, and brings the phone's copy of the store or menu up to it. */
export async function sendEdit(storeId: string, edit: StoreEdit): Promise<void> {
  if (edit.kind === 'updateStore') {
    await updateStore(storeId, { ...edit.changes, expected: edit.expected });
  } else if (edit.kind === 'setPicture') {
    const route = edit.id === 'logo' ? 'uploadStoreLogo' : 'uploadStoreCover';
    await api(route, {
      params: { id: storeId },
      form: await getPorts().files.toForm('photo', edit.file),
    });
    await refreshOwnStore();
  } else {
    const savedEdit = await sendMenuEdit(storeId, edit);
    const { queryKey } = ownMenuQuery(storeId);
    // A read that set out before the edit would put the old menu back.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      menu =>
        menu &&
        cacheMenu(storeId, { ...menu, sections: applyEdit(menu.sections, savedEdit, storeId) }),
    );
    refreshOwnMenuSoon();
  }
}
