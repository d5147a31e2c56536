import { bilingual } from './bilingual';

export const catalog = bilingual({}, {});
