import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import Share from 'react-native-share';
import type { Files } from '../src/ports/files';
import { getExportDirectory, getPendingPhoto } from './accountFiles';

export const files: Files = {
  async pickSpreadsheet() {
    // Apps label a CSV in many ways, so any file may be picked. The server judges the content.
    const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!picked) {
      return null;
    }
    const { uri, name, mimeType = 'application/octet-stream' } = picked;
    return { uri, name, mimeType, bytes: new File(uri).size };
  },

  async toForm(field, { uri, name, mimeType }) {
    const photo = getPendingPhoto(name);
    const form = new FormData();
    form.append(field, { uri: photo.exists ? photo.uri : uri, name, type: mimeType });
    return form;
  },

  async shareFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await Share.open({ url: file.uri, type: mimeType, failOnCancel: false });
  },

  async shareText(title, message) {
    await Share.open({ title, subject: title, message, failOnCancel: false });
  },
};
