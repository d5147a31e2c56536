import { bilingual } from './bilingual';

export const shopping = bilingual({}, {});
