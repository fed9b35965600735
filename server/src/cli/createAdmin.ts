import { randomBytes } from 'node:crypto';
import { parseArgs } from 'node:util';
import { baseEnvironmentSchema, parseEnvironment } from '../config/environment.js';
import { connectDatabase, sequelize } from '../database/sequelize.js';
import { StartupError } from '../errors/StartupError.js';
import { administratorInputSchema } from '../schemas/administrators.js';
import { parseInput } from '../schemas/parseInput.js';
import { createAdministrator } from '../services/administrators/createAdministrator.js';
import { systemClock } from '../time/Clock.js';
import { runEntryPoint } from './runEntryPoint.js';

const USAGE = 'Usage: npm run create-admin -- --name "Full Name" --phone +998XXXXXXXXX';

await runEntryPoint(async () => {
  const { values } = parseArgs({
    options: { name: { type: 'string' }, phone: { type: 'string' } },
  });
  if (!values.name || !values.phone) throw new StartupError(USAGE);

  // A command-line argument would expose the password in the process list and shell history.
  const password = process.env.ADMIN_PASSWORD ?? randomBytes(15).toString('base64url');
  const input = parseInput(administratorInputSchema, {
    fullName: values.name,
    phone: values.phone,
    password,
  });

  await connectDatabase(parseEnvironment(baseEnvironmentSchema).DATABASE_URL);
  const administrator = await createAdministrator({ clock: systemClock }, input);
  console.log(`Created administrator ${administrator.phone}`);
  if (!process.env.ADMIN_PASSWORD) console.log(`Generated password: ${password}`);
  await sequelize.close();
});
