import { languageOf, type Language } from '@huacal/contract';
import { translator } from '../../copy';
import { useLanguageSync } from '../../state/languageSync';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { meQuery, updateMe } from './account.service';

const STORAGE_KEY = 'language';

const phoneLanguage = () => languageOf(getPorts().device.languageTag());

export async function restoreLanguage(): Promise<void> {
  const chosen = await getPorts().storage.getItem(STORAGE_KEY);
  await translator.changeLanguage(chosen ?? phoneLanguage());
}

/**
 * Notifications are worded on the server. Only a change on this phone is sent, so that it does not
 * undo a choice made on another. After a failure, the next connection tries again.
 */
export async function tellServerMyLanguage(): Promise<void> {
  const language = languageOf(translator.language);
  const { sentLanguage, hasUnsentChoice } = useLanguageSync.getState();
  const isSignedIn = queryClient.getQueryData(meQuery.queryKey) !== undefined;
  if (!isSignedIn || (language === sentLanguage && !hasUnsentChoice)) {
    return;
  }
  const isChoice = hasUnsentChoice || sentLanguage !== null;
  await updateMe(isChoice ? { language } : { defaultLanguage: language }).then(
    () => useLanguageSync.setState({ sentLanguage: language, hasUnsentChoice: false }),
    () => {},
  );
}

/** Choosing the phone's own language goes back to following the phone. */
export async function chooseLanguage(language: Language): Promise<void> {
  const { storage } = getPorts();
  await translator.changeLanguage(language);
  await (language === phoneLanguage()
    ? storage.removeItem(STORAGE_KEY)
    : storage.setItem(STORAGE_KEY, language));
  useLanguageSync.setState({ hasUnsentChoice: true });
  await tellServerMyLanguage();
}
