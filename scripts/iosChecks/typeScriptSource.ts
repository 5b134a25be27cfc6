// Reads the declarations of a local module's TypeScript side from its syntax tree.
import ts from 'typescript';

export function parseTypeScript(sourceText: string): ts.SourceFile {
  return ts.createSourceFile('index.ts', sourceText, ts.ScriptTarget.Latest, true);
}

function findNodes<Match extends ts.Node>(
  node: ts.Node,
  isMatch: (node: ts.Node) => node is Match,
): Match[] {
  const descendants = node.getChildren().flatMap((child) => findNodes(child, isMatch));
  return isMatch(node) ? [node, ...descendants] : descendants;
}

function findInterface(source: ts.SourceFile, interfaceName: string): ts.InterfaceDeclaration {
  const declarations = findNodes(source, ts.isInterfaceDeclaration);
  const declaration = declarations.find(({ name }) => name.text === interfaceName);
  if (!declaration) throw new Error(`The source declares no interface ${interfaceName}`);
  return declaration;
}

/** Maps each method of the interface to its parameter names. */
export function getSignatures(source: ts.SourceFile, interfaceName: string) {
  const methods = findInterface(source, interfaceName).members.filter(ts.isMethodSignature);
  return Object.fromEntries(
    methods.map(({ name, parameters }) => [
      name.getText(),
      parameters.map((parameter) => parameter.name.getText()),
    ]),
  );
}

/** Returns the interface's own property names, without the inherited ones. */
export function getPropertyNames(source: ts.SourceFile, interfaceName: string): string[] {
  const properties = findInterface(source, interfaceName).members.filter(ts.isPropertySignature);
  return properties.map(({ name }) => name.getText());
}

/** Returns the string literals in the type of each parameter named `eventName`. */
export function getEventNames(source: ts.SourceFile): string[] {
  return findNodes(source, ts.isParameter)
    .filter(({ name }) => name.getText() === 'eventName')
    .flatMap((parameter) => findNodes(parameter, ts.isStringLiteral))
    .map(({ text }) => text);
}

/** Returns the value of a string literal, or of the constant that `expression` names. */
function resolveString(source: ts.SourceFile, expression: ts.Expression): string | undefined {
  if (ts.isStringLiteral(expression)) return expression.text;
  const initializer = findNodes(source, ts.isVariableDeclaration).find(
    ({ name }) => name.getText() === expression.getText(),
  )?.initializer;
  return initializer && resolveString(source, initializer);
}

/** Returns the string arguments of each call to `calleeName`. */
export function getCallArguments(source: ts.SourceFile, calleeName: string): string[][] {
  return findNodes(source, ts.isCallExpression)
    .filter(({ expression }) => expression.getText() === calleeName)
    .map((call) => call.arguments.flatMap((argument) => resolveString(source, argument) ?? []));
}
