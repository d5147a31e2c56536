import '../../platform/runtime';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { phonePorts } from '../../platform';
import { tray } from '../../platform/notifications/tray';
import { createSocketChannel } from '../push/socketChannel';

// The API of `npm run dev`. A simulator shares the computer's loopback, and `adb reverse` lends it to Android.
const ports = phonePorts('http://localhost:4000', createSocketChannel(tray));

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
