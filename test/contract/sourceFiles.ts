import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.join(__dirname, '../..');

export function readSource(repositoryPath: string): string {
  return readFileSync(path.join(REPOSITORY_DIRECTORY, repositoryPath), 'utf8');
}

/** Returns the TypeScript and Swift files that the phone build contains. */
export function listShippedSourcePaths(): string[] {
  const nestedPaths = ['src', 'modules'].flatMap((directory) =>
    readdirSync(path.join(REPOSITORY_DIRECTORY, directory), { recursive: true }).map(
      (entry) => `${directory}/${entry}`,
    ),
  );
  return ['App.tsx', 'index.ts', ...nestedPaths].filter(
    (sourcePath) =>
      /\.(tsx?|swift)$/.test(sourcePath) && !/\/(__tests__|Tests|\.build)\//.test(sourcePath),
  );
}

/** Returns the first capture group of each match. Throws without a match, so no test is vacuous. */
export function findAll(source: string, pattern: RegExp): string[] {
  const captures = [...source.matchAll(pattern)].map((match) => match[1] ?? '');
  if (captures.length === 0) throw new Error(`The source has no match for ${pattern}`);
  return captures;
}

/** Returns the text between the braces of a TypeScript interface. */
export function getInterfaceBody(source: string, name: string): string {
  return findAll(source, new RegExp(`interface ${name}\\b.*\\{([^]*?)\\n\\}`, 'g')).join();
}

export function getPropertyNames(source: string, interfaceName: string): string[] {
  return findAll(getInterfaceBody(source, interfaceName), /^ {2}(\w+)\??:/gm);
}

/** Returns the members of a TypeScript union of string literals. */
export function getUnionMembers(source: string, typeName: string): string[] {
  return findAll(findAll(source, new RegExp(`type ${typeName} =([^;]+);`, 'g')).join(), /'(\w+)'/g);
}
