import { languageOf, type Language } from '@huacal/contract';
import { translator } from '../../copy';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { meQuery, updateMe } from './account.service';

const STORAGE_KEY = 'language';

const phoneLanguage = () => languageOf(getPorts().device.languageTag());

export async function restoreLanguage(): Promise<void> {
  const chosen = await getPorts().storage.getItem(STORAGE_KEY);
  await translator.changeLanguage(chosen ?? phoneLanguage());
}

/** Notifications are worded on the server. After a failure, the next connection tries again. */
export async function tellServerMyLanguage(): Promise<void> {
  const language = languageOf(translator.language);
  const me = queryClient.getQueryData(meQuery.queryKey);
  if (me && me.language !== language) {
    await updateMe({ language }).catch(() => {});
  }
}

/** Choosing the phone's own language goes back to following the phone. */
export async function chooseLanguage(language: Language): Promise<void> {
  const { storage } = getPorts();
  await translator.changeLanguage(language);
  await (language === phoneLanguage()
    ? storage.removeItem(STORAGE_KEY)
    : storage.setItem(STORAGE_KEY, language));
  await tellServerMyLanguage();
}
