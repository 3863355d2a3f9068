import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from './createAppConfig';

const config: ExpoConfig = createAppConfig({
  name: 'Tandian',
  applicationId: 'app.tandian',
  apiUrl: process.env.API_URL,
});

export default config;
