import { useQuery } from '@tanstack/react-query';
import { privacyNoticeQuery, termsQuery } from '../../services/auth/account.service';
import { useLanguage } from '../shared/useLanguage';

export const usePrivacyNotice = () => useQuery(privacyNoticeQuery(useLanguage()));

export const useTerms = () => useQuery(termsQuery(useLanguage()));
