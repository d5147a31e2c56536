import { bilingual } from './bilingual';

export const common = bilingual({}, {});
