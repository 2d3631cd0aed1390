import { parseApiUrl } from './src/domain/api-url';
import { registerApp } from './src/register-app';
import { createNativeServices } from './src/services/native/app-services';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });

registerApp(createNativeServices(apiUrl));
