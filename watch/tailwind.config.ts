import path from 'node:path';
import type { Config } from 'tailwindcss';
import phoneConfig from '../mobile/tailwind.config';

export default {
  ...phoneConfig,
  content: [path.join(__dirname, 'components/**/*.tsx'), path.join(__dirname, '../mobile/components/ui/*.tsx')],
} satisfies Config;
