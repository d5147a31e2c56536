import { applications, profile, signIn } from './account';
import { checkout, shopping } from './customer';
import { delivery, earnings } from './driver';
import { longNames } from './longNames';
import { kitchen, menu, storeOffice } from './store';
import { tracking } from './tracking';

export const tours = {
  'sign-in': signIn,
  shopping,
  checkout,
  tracking,
  profile,
  applications,
  kitchen,
  menu,
  office: storeOffice,
  delivery,
  earnings,
  'long-names': longNames,
};
