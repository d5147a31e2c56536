import { bilingual } from './bilingual';

export const order = bilingual({}, {});
