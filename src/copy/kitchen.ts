import { bilingual } from './bilingual';

export const kitchen = bilingual({}, {});
