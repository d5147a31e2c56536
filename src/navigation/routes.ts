import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tabs of all three roles. Only the active role's are mounted. */
export type TabParams = {
  NearbyStores: undefined;
  OrderHistory: undefined;

  StoreDashboard: { orderId: string } | undefined;
  MenuEditor: undefined;
  Payouts: undefined;

  Offers: undefined;
  ActiveDelivery: undefined;
  Earnings: undefined;

  Account: undefined;
};

export type StackParams = {
  PhoneNumber: undefined;
  CodeEntry: { phone: string; sentAt: string };
  NameStep: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;

  StoreMenu: { storeId: string; productId?: string };
  StoreLink: { slug: string };
  Cart: undefined;
  ConfirmOrder: undefined;

  AddressBook: { choosing?: boolean } | undefined;
  AddressEditor: { addressId?: string; choosing?: boolean } | undefined;

  Tracking: { orderId: string };
  Receipt: { orderId: string };
  PastOrders: undefined;
  PastOrder: { orderId: string; role: 'store' | 'driver' };
  HandoverHistory: { role: 'store' | 'driver' };

  MenuDraft: undefined;
  MenuImport: undefined;
  StoreSettings: undefined;
  StoreRatings: undefined;
  Staff: undefined;

  Chat: { orderId: string };
  SavedCard: undefined;
  StoreApplication: undefined;
  DriverApplication: undefined;
  PersonalDetails: undefined;
  NoticeSettings: undefined;
  PhoneCheck: { role: 'store' | 'driver' };
  Privacy: undefined;
  Terms: undefined;
  Help: undefined;
  Identity: undefined;
};

export type ScreenProps<Name extends keyof StackParams | keyof TabParams> =
  Name extends keyof StackParams
    ? NativeStackScreenProps<StackParams, Name>
    : CompositeScreenProps<
        BottomTabScreenProps<TabParams, Name & keyof TabParams>,
        NativeStackScreenProps<StackParams>
      >;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
