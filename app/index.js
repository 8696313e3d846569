import { registerRootComponent } from 'expo';

import App from './App';
import { API_URL } from './src/constants/environment';
import { nativeAdapters } from './src/services/native';

registerRootComponent(() => <App apiUrl={API_URL} adapters={nativeAdapters} />);
