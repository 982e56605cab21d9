import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import Root from '../src/Root.jsx';

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });

// Fetched now, so that a weight first used after the network has gone is there.
document.fonts.forEach(font => font.load());
navigator.serviceWorker.register(`${import.meta.env.BASE_URL}serviceWorker.js`);
