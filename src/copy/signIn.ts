import { bilingual } from './bilingual';

export const signIn = bilingual({}, {});
