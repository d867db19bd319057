import { readdirSync, readFileSync } from 'node:fs';
import { resolveProjectPath } from '../../dev/tooling/paths';
import { parseDocuments } from './graphql-documents';

/** Returns the app's operations of `operationTypes` as urql sends them: with their fragments and `__typename`. */
export function listAppDocuments(operationTypes = ['query', 'subscription']) {
  const definitions = ['app/api', 'app/stores', 'app/components', 'app/features']
    .flatMap((directory) =>
      readdirSync(resolveProjectPath(directory), { recursive: true }).map((name) =>
        resolveProjectPath(directory, name),
      ),
    )
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/graphql\(\s*`([^`]+)`/g)])
    .map(([, source]) => source.replaceAll('@_unmask', ''));
  return parseDocuments(definitions.join('\n')).filter(({ operation }) =>
    operationTypes.includes(operation.operation),
  );
}
