import { join } from 'node:path';
import { readConfig } from '../../server/src/platform/config';
import { serve } from '../../server/src/serve';
import { root } from '../support/root';
import { runCommand } from '../support/runCommand';
import { prepareDemo } from './prepareDemo';

await runCommand(async () => {
  // Only these settings are read, so that the demo never touches a real database or sends real mail.
  const { PORT, HOST, RATE_LIMITS } = process.env;
  const config = readConfig({ PORT, HOST, RATE_LIMITS, DATA_DIR: join(root, 'data-demo') });
  const signIns = await prepareDemo(config.DATA_DIR);
  await serve(config);
  console.log(`\n${signIns}\n\nAll of it is invented. To start afresh, delete ${config.DATA_DIR}.`);
});
