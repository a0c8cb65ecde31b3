import type { Rule } from 'eslint';
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative, resolve, sep } from 'node:path';
import ts from 'typescript';
import { root } from '../support/root';

const features = join(root, 'server/src/features');

/** The feature that a path lies in, if any. */
function featureOf(path: string): string | undefined {
  const [folder, file] = relative(features, path).split(sep);
  return folder !== '..' && file ? folder : undefined;
}

function importedFeature(file: string, specifier: string): string | undefined {
  const feature = specifier.startsWith('.') ? featureOf(resolve(dirname(file), specifier)) : undefined;
  return feature === featureOf(file) ? undefined : feature;
}

function dependenciesOf(feature: string): string[] {
  return readdirSync(join(features, feature), { recursive: true, encoding: 'utf8' })
    .filter((name) => /(?<!\.test)\.ts$/.test(name))
    .map((name) => join(features, feature, name))
    .flatMap((file) =>
      ts
        .preProcessFile(readFileSync(file, 'utf8'))
        .importedFiles.flatMap(({ fileName }) => importedFeature(file, fileName) ?? []),
    );
}

function reachableFrom(feature: string): Set<string> {
  const reached = new Set([feature]);
  for (const next of reached) dependenciesOf(next).forEach((dependency) => reached.add(dependency));
  return reached;
}

/** Two features can depend on each other through different files, which `import/no-cycle` does not see. */
export const noFeatureCycle: Rule.RuleModule = {
  create: (context) => ({
    ImportDeclaration(node): void {
      const own = featureOf(context.filename);
      const imported = importedFeature(context.filename, String(node.source.value));
      if (own && imported && reachableFrom(imported).has(own)) {
        context.report({ node, message: `The feature "${imported}" already depends on "${own}".` });
      }
    },
  }),
};
