import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Services } from './hooks/usePhone.js';
import { i18n } from './i18n/index.js';
import { Frame } from './navigation/Frame.jsx';
import { createAppStore } from './store/index.js';
import { createServices } from './store/services.js';
import { useTheme } from './theme/index.js';

export default function Root() {
  const [services] = useState(createServices);
  const [store] = useState(() => createAppStore(services));
  return (
    <Services.Provider value={services}>
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider>
            <PaperProvider theme={useTheme().paper}>
              <Frame />
            </PaperProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </Services.Provider>
  );
}
