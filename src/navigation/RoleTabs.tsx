import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Package from 'lucide-react-native/icons/package';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Route from 'lucide-react-native/icons/route';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import User from 'lucide-react-native/icons/user';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { TabBar, tabIcon } from '../components/shared';
import { useMe } from '../hooks/account/useMe';
import { useOpenOrders } from '../hooks/orders/useOrders';
import { useIsStaff } from '../hooks/store/useStaff';
import { AccountScreen } from '../screens/common/AccountScreen';
import { NearbyStoresScreen } from '../screens/customer/NearbyStoresScreen';
import { CustomerOrdersScreen } from '../screens/customer/CustomerOrdersScreen';
import { ActiveDeliveryScreen } from '../screens/driver/ActiveDeliveryScreen';
import { EarningsScreen } from '../screens/driver/EarningsScreen';
import { OffersScreen } from '../screens/driver/OffersScreen';
import { StoreDashboardScreen } from '../screens/store/StoreDashboardScreen';
import { MenuEditorScreen } from '../screens/store/MenuEditorScreen';
import { PayoutsScreen } from '../screens/store/PayoutsScreen';
import { StaffCashScreen } from '../screens/store/StaffCashScreen';
import { StaffMenuScreen } from '../screens/store/StaffMenuScreen';
import { useRole } from '../state/role';
import type { TabParams } from './routes';

const Tab = createBottomTabNavigator<TabParams>();

const icons = {
  NearbyStores: tabIcon(House),
  OrderHistory: tabIcon(ShoppingBag),
  StoreDashboard: tabIcon(ReceiptText),
  MenuEditor: tabIcon(BookOpen),
  Payouts: tabIcon(Wallet),
  Offers: tabIcon(Package),
  ActiveDelivery: tabIcon(Route),
  Earnings: tabIcon(Wallet),
  Account: tabIcon(User),
};

/** A screen sets its own badge, so it must be mounted before its tab is first opened. */
const withBadge = { lazy: false };

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function RoleTabs() {
  const { t } = useTranslation(['account', 'staff']);
  const role = useRole(state => state.active);
  const isStaff = useIsStaff();
  const invitationCount = useMe().invitations.length;
  const ordersUnderWay = useOpenOrders('customer').data?.length;

  return (
    <Tab.Navigator
      tabBar={drawTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tab.${route.name}`),
        tabBarIcon: icons[route.name],
      })}
    >
      {role === 'customer' && (
        <>
          <Tab.Screen name="NearbyStores" component={NearbyStoresScreen} />
          <Tab.Screen
            name="OrderHistory"
            component={CustomerOrdersScreen}
            options={{ tabBarBadge: ordersUnderWay || undefined }}
          />
        </>
      )}
      {role === 'store' && <Tab.Screen name="StoreDashboard" component={StoreDashboardScreen} />}
      {role === 'store' && isStaff && (
        <>
          <Tab.Screen name="MenuEditor" component={StaffMenuScreen} />
          <Tab.Screen
            name="Payouts"
            component={StaffCashScreen}
            options={{ ...withBadge, title: t('staff:cash.title') }}
          />
        </>
      )}
      {role === 'store' && !isStaff && (
        <>
          <Tab.Screen name="MenuEditor" component={MenuEditorScreen} />
          <Tab.Screen name="Payouts" component={PayoutsScreen} options={withBadge} />
        </>
      )}
      {role === 'driver' && (
        <>
          <Tab.Screen name="Offers" component={OffersScreen} />
          <Tab.Screen name="ActiveDelivery" component={ActiveDeliveryScreen} />
          <Tab.Screen name="Earnings" component={EarningsScreen} />
        </>
      )}
      <Tab.Screen
        name="Account"
        component={AccountScreen}
        options={{ tabBarBadge: invitationCount || undefined }}
      />
    </Tab.Navigator>
  );
}
