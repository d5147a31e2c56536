import { bilingual } from './bilingual';

export const chat = bilingual({}, {});
