import { languageOf, type Language } from '@huacal/contract';
import { useTranslation } from 'react-i18next';

export const useLanguage = (): Language => languageOf(useTranslation().i18n.language);
