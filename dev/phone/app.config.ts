import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { createAppConfig } from '../../mobile/createAppConfig';

const config: ExpoConfig = createAppConfig({
  name: 'Tandian Dev',
  chineseName: '探店开发版',
  applicationId: 'app.tandian.dev',
});

export default config;
