import { grantPro } from '../billing/grantPro.ts';
import { ConfigError } from '../config.ts';
import { runDatabaseCommand } from '../runCommand.ts';

await runDatabaseCommand(async (db) => {
  const [email, lastDate, ...extraArguments] = process.argv.slice(2);
  if (!email || !lastDate || extraArguments.length > 0) {
    throw new ConfigError('Usage: npm run pro:grant -- EMAIL YYYY-MM-DD');
  }
  const { isPro, proExpiresAt } = await grantPro(db, email, lastDate);
  console.log(isPro ? `${email} has Pro until ${proExpiresAt}.` : `${email} does not have Pro.`);
});
