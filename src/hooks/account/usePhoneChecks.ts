import { useQuery } from '@tanstack/react-query';
import { phoneChecksQuery, type WorkRole } from '../../services/phone/phoneChecks';

export const usePhoneChecks = (role: WorkRole) => useQuery(phoneChecksQuery(role));
