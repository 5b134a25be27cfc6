import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { transformFileSync, traverse } from '@babel/core';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

function findWorkletHashes(filePath: string): number[] {
  const source = readFileSync(filePath, 'utf8');
  // Compiling the other files would take most of the test's time.
  if (!source.includes('worklet') && !source.includes('reanimated')) return [];

  const hashes: number[] = [];
  const { ast } = transformFileSync(filePath, { ast: true, code: false });
  traverse(ast, {
    AssignmentExpression({ node }) {
      if (node.left.property?.name === '__workletHash') hashes.push(node.right.value);
    },
  });
  return hashes;
}

/** Lists the worklets that the Babel plugin creates in `directoryNames` of src. */
export function findDeclaredWorklets(directoryNames: string[]) {
  return directoryNames
    .flatMap((name) =>
      readdirSync(path.join(SOURCE_DIRECTORY, name), { recursive: true }).map((file) =>
        path.join(name, String(file)),
      ),
    )
    .filter((file) => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .flatMap((file) =>
      findWorkletHashes(path.join(SOURCE_DIRECTORY, file)).map((hash) => ({ file, hash })),
    );
}
