import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import openapiTypes, { astToString } from 'openapi-typescript';
import { describeApi } from '../server/src/features/apiDocs/describeApi';
import { routes } from '../server/src/routes';
import { root } from './support/root';

// The file is not committed. `npm run typecheck` writes it afresh, so the example is checked against today's API.
const types = await openapiTypes(JSON.stringify(describeApi(routes)), { defaultNonNullable: false });
await writeFile(join(root, 'examples/back-office/openapi.d.ts'), astToString(types));
