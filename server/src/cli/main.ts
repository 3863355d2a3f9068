import { maskPhone, normalizePhone } from '@tandian/contracts';
import { Command, InvalidArgumentError } from 'commander';
import { systemClock } from '../infrastructure/clock';
import { exitWithError } from '../infrastructure/process';
import { grantAdmin } from '../modules/accounts/userService';
import { importMerchantsCommand } from './importMerchantsCommand';
import { runWithDatabase } from './runWithDatabase';

function parsePhoneOption(text: string): string {
  const phone = normalizePhone(text);
  if (phone === null) {
    throw new InvalidArgumentError('Expected a phone number such as 13800138000 or +8613800138000.');
  }
  return phone;
}

const program = new Command('tandian').description('Operator commands. Each reads DATABASE_URL.');

program
  .command('migrate')
  .description('apply pending migrations')
  .action(() => runWithDatabase(async () => console.log('The database is up to date')));

program
  .command('grant-admin')
  .description('give the admin role to a phone number')
  .requiredOption('--phone <phone>', 'the number that the admin signs in with', parsePhoneOption)
  .action(async ({ phone }: { phone: string }) => {
    await runWithDatabase((pool) => grantAdmin(pool, phone, systemClock.now()));
    console.log(`${maskPhone(phone)} is an admin`);
  });

program.addCommand(importMerchantsCommand);

program.parseAsync().catch(exitWithError);
