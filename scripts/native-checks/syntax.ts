import {spawnSync} from 'node:child_process';
import {listSourceFiles, loadParser, readText} from './files';

interface SyntaxNode {
  hasError: boolean;
  children: SyntaxNode[];
  startPosition: {row: number};
}

interface Parser {
  setLanguage(language: unknown): void;
  parse(source: string): {rootNode: SyntaxNode};
}

function findErrorLine(node: SyntaxNode): number {
  const child = node.children.find(({hasError}) => hasError);
  return child ? findErrorLine(child) : node.startPosition.row + 1;
}

export function checkSwiftSyntax(): string[] {
  const TreeSitter = loadParser<new () => Parser>('tree-sitter');
  const parser = new TreeSitter();
  parser.setLanguage(loadParser('tree-sitter-swift'));
  return listSourceFiles('*.swift').flatMap(path => {
    const {rootNode} = parser.parse(readText(path));
    return rootNode.hasError
      ? [`${path}:${findErrorLine(rootNode)}: syntax error`]
      : [];
  });
}

/** ktlint parses with the Kotlin compiler's parser, and also checks formatting. */
export function checkKotlinSyntax(): string[] {
  const {error, status, stdout, stderr} = spawnSync(
    'ktlint',
    ['--relative', ...listSourceFiles('*.kt')],
    {encoding: 'utf8'},
  );
  if (error) {
    throw new Error(`Cannot run ktlint from PATH: ${error.message}`);
  }
  return status === 0 ? [] : [stdout || stderr];
}
