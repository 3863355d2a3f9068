import { exitWithError } from '@tandian/server/infrastructure/process';
import { seedDemoData } from '../seed/seedDemoData';
import { TEST_PHONES } from '../seed/testAccounts';
import { DATABASE_NAME } from './database';
import { startDevServer } from './startDevServer';

async function main(): Promise<void> {
  const server = await startDevServer({
    databaseName: DATABASE_NAME,
    host: process.env.HOST,
    port: Number(process.env.PORT ?? 4000),
    publicUrl: process.env.PUBLIC_URL,
    prepareData: (context) => seedDemoData(context, process.env.DEMO_DATA_DIRECTORY),
  });
  server.jobRunner.start();
  server.context.gateways.sms.on('message', ({ phone, code }) => console.log(`Sign-in code for ${phone}: ${code}`));

  console.log(`API: ${server.url}`);
  console.log('Test logins (each sign-in code appears here and in the app):');
  for (const [role, phone] of Object.entries(TEST_PHONES)) {
    console.log(`  ${role.padEnd(8)} ${phone.replace('+86', '')}`);
  }
}

main().catch(exitWithError);
