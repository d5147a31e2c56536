import './platform/runtime';
import { API_URL, PUSH_URL } from '@env';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { releasePorts } from './platform/release';

const ports = releasePorts({ apiUrl: API_URL, pushUrl: PUSH_URL });

AppRegistry.registerComponent(name, () => () => <App ports={ports} />);
