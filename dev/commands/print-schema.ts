import { writeFile } from 'node:fs/promises';
import { schema } from '@egx/server/api/schema';
import { resolveServerPath } from '@egx/server/platform/paths';
import { printSchema } from 'graphql';

await writeFile(resolveServerPath('schema.graphql'), `${printSchema(schema)}\n`);
