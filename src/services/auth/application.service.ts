import { api } from '../core/api';
import { refreshMe } from './account.service';

export async function withdrawApplication(): Promise<void> {
  await api('withdrawApplication');
  await refreshMe();
}
