import { api } from '../core/api';
import { refreshMe } from './account.service';
import { refreshIdentity } from './identity.service';

export async function withdrawApplication(): Promise<void> {
  await api('withdrawApplication');
  await Promise.all([refreshIdentity(), refreshMe()]);
}
