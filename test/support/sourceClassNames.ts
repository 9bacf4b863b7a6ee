import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';

const SOURCE_DIRECTORIES = ['app', 'components'];
/** Matches names such as `className`, `backgroundClass` and `VARIANT_CLASSES`. */
const CLASS_HOLDER_PATTERN = /class(es|name)?$/i;

function isClassHolder(node: ts.Node): boolean {
    const isNamed = ts.isJsxAttribute(node) || ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node);
    return isNamed && CLASS_HOLDER_PATTERN.test(node.name.getText());
}

function isComparison(node: ts.Node): boolean {
    return ts.isBinaryExpression(node) && ['===', '!=='].includes(node.operatorToken.getText());
}

function collectClassNames(node: ts.Node, isInsideClassHolder: boolean): string[] {
    if (isComparison(node)) return [];
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node)) {
        return isInsideClassHolder ? (node.text.match(/\S+/g) ?? []) : [];
    }
    return node.getChildren().flatMap((child) => collectClassNames(child, isInsideClassHolder || isClassHolder(node)));
}

/** Returns every class name that the source of the app's views uses, whether or not Tailwind defines it. */
export function listSourceClassNames(): string[] {
    const classNames = SOURCE_DIRECTORIES.flatMap((directory) =>
        readdirSync(directory, { encoding: 'utf8', recursive: true }).map((path) => join(directory, path)),
    )
        .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
        .map((path) => ts.createSourceFile(path, readFileSync(path, 'utf8'), ts.ScriptTarget.Latest, true))
        .flatMap((sourceFile) => collectClassNames(sourceFile, false));
    return [...new Set(classNames)];
}
