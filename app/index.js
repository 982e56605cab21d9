import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import Root from './src/Root.jsx';

AppRegistry.registerComponent(name, () => Root);
