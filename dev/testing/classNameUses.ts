import path from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const EXCLUDED_FILES = ['**/generated', '**/*.test.*'];
const CLASS_HOLDER_NAME = /className$|_CLASSES$/i;

export interface ClassNameUse {
  fileName: string;
  classNames: string[];
  /** The package of the component that receives the classes; null for the app's own code. */
  packageName: string | null;
}

function listDescendants(node: ts.Node): ts.Node[] {
  const descendants = [node];
  node.forEachChild(child => void descendants.push(...listDescendants(child)));
  return descendants;
}

/** A prop, property or constant that is named after classes. */
function getClassExpression(node: ts.Node): ts.Node | undefined {
  const isNamedValue =
    ts.isJsxAttribute(node) || ts.isPropertyAssignment(node) || ts.isVariableDeclaration(node);
  return isNamedValue && CLASS_HOLDER_NAME.test(node.name.getText()) ? node.initializer : undefined;
}

/** True for `'page'` in `width === 'page'`. */
function isComparedValue({parent}: ts.Node): boolean {
  return ts.isBinaryExpression(parent) && /^[=!]==$/.test(parent.operatorToken.getText());
}

function listClassNames(expression: ts.Node): string[] {
  return listDescendants(expression)
    .filter(node => ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    .filter(literal => !isComparedValue(literal))
    .flatMap(literal => literal.text.split(/\s+/))
    .filter(Boolean);
}

function findPackageName(node: ts.Node): string | null {
  if (!ts.isJsxAttribute(node)) {
    return null;
  }
  const [importedName] = node.parent.parent.tagName.getText().split('.');
  const declaration = node
    .getSourceFile()
    .statements.filter(ts.isImportDeclaration)
    .find(({importClause}) =>
      importClause
        ?.getText()
        .split(/\W+/)
        .includes(importedName ?? ''),
    );
  const moduleName = declaration?.moduleSpecifier.getText().slice(1, -1);
  return moduleName && !/^(\.|@\/)/.test(moduleName) ? moduleName : null;
}

/** Every literal list of Tailwind classes in `src/`. */
export function findClassNameUses(): ClassNameUse[] {
  return ts.sys
    .readDirectory(SOURCE_DIRECTORY, ['.ts', '.tsx'], EXCLUDED_FILES)
    .flatMap(fileName => {
      const text = ts.sys.readFile(fileName) ?? '';
      const sourceFile = ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true);
      return listDescendants(sourceFile).flatMap(node => {
        const expression = getClassExpression(node);
        return expression
          ? [{fileName, classNames: listClassNames(expression), packageName: findPackageName(node)}]
          : [];
      });
    });
}
