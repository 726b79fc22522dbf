import path from 'node:path';
import ts from 'typescript';

type MemberAccess = ts.PropertyAccessExpression | ts.ElementAccessExpression;

function createProgram(sourceDirectories: string[]): ts.Program {
  const {config} = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const {fileNames, options} = ts.parseJsonConfigFileContent(
    {...config, include: sourceDirectories},
    ts.sys,
    process.cwd(),
  );
  return ts.createProgram(fileNames, options);
}

/** Returns the scope of the messages.ts that `expression` imports, else undefined. */
function findScope(
  checker: ts.TypeChecker,
  expression: ts.Expression,
): string | undefined {
  const symbol =
    ts.isIdentifier(expression) && checker.getSymbolAtLocation(expression);
  if (!symbol || !symbol.declarations?.some(ts.isImportSpecifier)) {
    return undefined;
  }
  const declaration = checker.getAliasedSymbol(symbol).valueDeclaration;
  const filePath = declaration?.getSourceFile().fileName ?? '';
  if (path.basename(filePath) !== 'messages.ts') {
    return undefined;
  }
  const {initializer} = declaration as ts.VariableDeclaration;
  const [scope] = (initializer as ts.CallExpression).arguments;
  return (scope as ts.StringLiteral).text;
}

/** A computed key, as in messages[state], counts for every value of its type. */
function getAccessedKeys(
  checker: ts.TypeChecker,
  access: MemberAccess,
): string[] {
  if (ts.isPropertyAccessExpression(access)) {
    return [access.name.text];
  }
  const keyType = checker.getTypeAtLocation(access.argumentExpression);
  return (keyType.isUnion() ? keyType.types : [keyType])
    .filter(type => type.isStringLiteral())
    .map(type => type.value);
}

/** Returns the id of every message that the source in sourceDirectories can read. */
export function findUsedMessageIds(sourceDirectories: string[]): Set<string> {
  const program = createProgram(sourceDirectories);
  const checker = program.getTypeChecker();
  const usedIds = new Set<string>();

  function visitNode(node: ts.Node): void {
    if (
      ts.isPropertyAccessExpression(node) ||
      ts.isElementAccessExpression(node)
    ) {
      const scope = findScope(checker, node.expression);
      if (scope !== undefined) {
        for (const key of getAccessedKeys(checker, node)) {
          usedIds.add(`${scope}.${key}`);
        }
      }
    }
    ts.forEachChild(node, visitNode);
  }

  for (const filePath of program.getRootFileNames()) {
    visitNode(program.getSourceFile(filePath)!);
  }
  return usedIds;
}
