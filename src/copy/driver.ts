import { bilingual } from './bilingual';

export const driver = bilingual({}, {});
