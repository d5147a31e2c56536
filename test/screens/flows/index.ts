import { captureApplications, captureProfile, captureSignIn } from './account';
import { captureAmendments, captureWeight } from './amendments';
import { captureAppUpdate } from './appUpdate';
import { captureCardVerification } from './cardVerification';
import { captureCash } from './cash';
import { captureCheckout, captureShopping } from './customer';
import { captureDispatch } from './dispatch';
import { captureDelivery, captureEarnings } from './driver';
import { captureDriverChanges, captureReturn } from './endings';
import { captureDeliveryFailures, captureLoadFailures } from './failures';
import { captureLongNames } from './longNames';
import { captureLostOrder } from './lostOrder';
import { capturePhoneCheck } from './phoneCheck';
import { capturePickup } from './pickup';
import { captureProblems } from './problems';
import { captureSettlement } from './settlement';
import { captureStaff } from './staff';
import { captureStorefront } from './storefront';
import { captureKitchen, captureMenu, captureStoreManagement } from './store';
import { captureTracking } from './tracking';

export const flows = {
  'sign-in': captureSignIn,
  shopping: captureShopping,
  checkout: captureCheckout,
  'card-verification': captureCardVerification,
  'lost-order': captureLostOrder,
  tracking: captureTracking,
  pickup: capturePickup,
  profile: captureProfile,
  applications: captureApplications,
  kitchen: captureKitchen,
  amendments: captureAmendments,
  menu: captureMenu,
  weight: captureWeight,
  management: captureStoreManagement,
  staff: captureStaff,
  storefront: captureStorefront,
  settlement: captureSettlement,
  'phone-check': capturePhoneCheck,
  problems: captureProblems,
  delivery: captureDelivery,
  dispatch: captureDispatch,
  return: captureReturn,
  'driver-changes': captureDriverChanges,
  earnings: captureEarnings,
  cash: captureCash,
  'load-failures': captureLoadFailures,
  'delivery-failures': captureDeliveryFailures,
  'app-update': captureAppUpdate,
  'long-names': captureLongNames,
};
