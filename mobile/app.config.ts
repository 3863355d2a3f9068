import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from './createAppConfig';
import { readApiUrl } from './readApiUrl';

const config: ExpoConfig = createAppConfig({
  name: 'Tandian',
  chineseName: '探店',
  applicationId: 'app.tandian',
  apiUrl: readApiUrl(),
});

export default config;
