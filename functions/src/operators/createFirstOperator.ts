import { parseArgs } from 'node:util';

import { emailSchema } from '@contract/textInput';
import * as z from 'zod';

const USAGE = 'Usage: npm run create-first-operator -- --project <project id> --email <address>';

const argumentsSchema = z.object({ project: z.string().min(1), email: emailSchema });

/** Uses the credentials of `gcloud auth application-default login`. */
async function runCommand(): Promise<void> {
  const options = { project: { type: 'string' }, email: { type: 'string' } } as const;
  const { data, error } = argumentsSchema.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);

  // The Admin SDK reads the project when it loads. Auth refuses a person's credentials unless a
  // quota project is named.
  process.env.GOOGLE_CLOUD_PROJECT = data.project;
  process.env.GOOGLE_CLOUD_QUOTA_PROJECT = data.project;
  const { registerFirstOperator } = await import('./registerFirstOperator');

  const passwordLink = await registerFirstOperator(data.email, new Date());
  console.log(`Created the town operator. Set the password within one hour at:\n${passwordLink}`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
