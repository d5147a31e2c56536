import { bilingual } from './bilingual';

export const map = bilingual({}, {});
