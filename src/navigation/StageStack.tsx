import type { Role } from '@huacal/contract';
import { NavigationContainer, DefaultTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { CodeEntryScreen } from '../screens/auth/CodeEntryScreen';
import { NameStepScreen } from '../screens/auth/NameStepScreen';
import { PhoneNumberScreen } from '../screens/auth/PhoneNumberScreen';
import { ChatScreen } from '../screens/common/ChatScreen';
import { DriverApplicationScreen } from '../screens/common/DriverApplicationScreen';
import { HandoverHistoryScreen } from '../screens/common/HandoverHistoryScreen';
import { HelpScreen } from '../screens/common/HelpScreen';
import { IdentityScreen } from '../screens/common/IdentityScreen';
import { PrivacyScreen, TermsScreen } from '../screens/common/LegalScreens';
import { NoticeSettingsScreen } from '../screens/common/NoticeSettingsScreen';
import { PastOrderScreen } from '../screens/common/PastOrderScreen';
import { PersonalDetailsScreen } from '../screens/common/PersonalDetailsScreen';
import { PhoneCheckScreen } from '../screens/common/PhoneCheckScreen';
import { SavedCardScreen } from '../screens/common/SavedCardScreen';
import { StoreApplicationScreen } from '../screens/common/StoreApplicationScreen';
import { AddressBookScreen } from '../screens/customer/AddressBookScreen';
import { AddressEditorScreen } from '../screens/customer/AddressEditorScreen';
import { CartScreen } from '../screens/customer/CartScreen';
import { ConfirmOrderScreen } from '../screens/customer/ConfirmOrderScreen';
import { ReceiptScreen } from '../screens/customer/ReceiptScreen';
import { StoreLinkScreen } from '../screens/customer/StoreLinkScreen';
import { StoreMenuScreen } from '../screens/customer/StoreMenuScreen';
import { TrackingScreen } from '../screens/customer/TrackingScreen';
import { MenuEditorScreen } from '../screens/store/MenuEditorScreen';
import { MenuImportScreen } from '../screens/store/MenuImportScreen';
import { PastOrdersScreen } from '../screens/store/PastOrdersScreen';
import { StaffScreen } from '../screens/store/StaffScreen';
import { StoreRatingsScreen } from '../screens/store/StoreRatingsScreen';
import { StoreSettingsScreen } from '../screens/store/StoreSettingsScreen';
import { palette } from '../theme';
import { RoleTabs } from './RoleTabs';
import type { StackParams } from './routes';
import { makeWaitingMove, navigationRef } from './shortcuts';

const Stack = createNativeStackNavigator<StackParams>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: palette.brand, background: palette.page },
};

const untitled = { enabled: false };

/** Another order gets a screen of its own, with none of the first one's state. */
const byOrder = ({ params }: { params: { orderId: string } }) => params.orderId;

interface StageStackProps {
  stage: 'signedOut' | 'unnamed' | Role;
  /** Leaves out the owner's screens. */
  isStaff?: boolean;
}

/** The app's one stack. Each stage starts afresh, with only the screens that belong to it. */
export function StageStack({ stage, isStaff }: StageStackProps) {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  const hasRole = stage !== 'signedOut' && stage !== 'unnamed';

  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={theme}
      documentTitle={untitled}
      onReady={hasRole ? makeWaitingMove : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {stage === 'signedOut' && (
          <>
            <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
            <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
          </>
        )}
        {stage === 'unnamed' && <Stack.Screen name="NameStep" component={NameStepScreen} />}
        {hasRole && (
          <>
            <Stack.Screen name="Tabs" component={RoleTabs} />
            <Stack.Screen name="Chat" component={ChatScreen} getId={byOrder} />
            <Stack.Screen name="PersonalDetails" component={PersonalDetailsScreen} />
            <Stack.Screen name="NoticeSettings" component={NoticeSettingsScreen} />
            <Stack.Screen name="PhoneCheck" component={PhoneCheckScreen} />
            <Stack.Screen name="AddressBook" component={AddressBookScreen} />
            <Stack.Screen name="AddressEditor" component={AddressEditorScreen} />
            <Stack.Screen name="SavedCard" component={SavedCardScreen} />
            <Stack.Screen name="StoreApplication" component={StoreApplicationScreen} />
            <Stack.Screen name="DriverApplication" component={DriverApplicationScreen} />
            <Stack.Screen name="Identity" component={IdentityScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
          </>
        )}
        {stage === 'customer' && (
          <>
            <Stack.Screen name="StoreMenu" component={StoreMenuScreen} />
            <Stack.Screen name="StoreLink" component={StoreLinkScreen} />
            <Stack.Screen name="Cart" component={CartScreen} />
            <Stack.Screen name="ConfirmOrder" component={ConfirmOrderScreen} />
            <Stack.Screen name="Tracking" component={TrackingScreen} getId={byOrder} />
            <Stack.Screen name="Receipt" component={ReceiptScreen} getId={byOrder} />
          </>
        )}
        {stage === 'store' && <Stack.Screen name="PastOrders" component={PastOrdersScreen} />}
        {(stage === 'store' || stage === 'driver') && (
          <>
            <Stack.Screen name="PastOrder" component={PastOrderScreen} getId={byOrder} />
            <Stack.Screen name="HandoverHistory" component={HandoverHistoryScreen} />
          </>
        )}
        {/* An owner who awaits approval is still a customer, and builds the menu from there. */}
        {(stage === 'store' || stage === 'customer') && !isStaff && (
          <>
            <Stack.Screen name="MenuDraft" component={MenuEditorScreen} />
            <Stack.Screen name="MenuImport" component={MenuImportScreen} />
            <Stack.Screen name="StoreSettings" component={StoreSettingsScreen} />
            <Stack.Screen name="StoreRatings" component={StoreRatingsScreen} />
            <Stack.Screen name="Staff" component={StaffScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
