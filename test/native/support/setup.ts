import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';
import { View } from 'react-native';

// React Native's mock of View lacks this method of the real one.
View.prototype.getBoundingClientRect = () => ({ x: 0, y: 0, width: 0, height: 0 });

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
