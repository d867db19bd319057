import { readdirSync, readFileSync } from 'node:fs';
import { getOperationAST, parse, separateOperations } from 'graphql';
import { formatDocument } from 'urql';
import { resolveProjectPath } from '../../dev/tooling/paths';

/** Returns the app's queries and subscriptions as urql sends them: with their fragments and `__typename`. */
export function listAppDocuments() {
  const definitions = ['app/api', 'app/stores', 'app/components', 'app/features']
    .flatMap((directory) =>
      readdirSync(resolveProjectPath(directory), { recursive: true }).map((name) =>
        resolveProjectPath(directory, name),
      ),
    )
    .filter((filePath) => /\.tsx?$/.test(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(/graphql\(\s*`([^`]+)`/g)])
    .map(([, source]) => source.replaceAll('@_unmask', ''));
  return Object.entries(separateOperations(parse(definitions.join('\n'))))
    .map(([name, document]) => ({
      name,
      document: formatDocument(document),
      operation: getOperationAST(document),
    }))
    .filter(({ operation }) => operation.operation !== 'mutation');
}
