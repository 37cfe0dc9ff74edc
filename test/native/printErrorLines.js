const { readFileSync } = require('node:fs');

const Kotlin = require('@tree-sitter-grammars/tree-sitter-kotlin');
const Parser = require('tree-sitter');
const Swift = require('tree-sitter-swift');

/** Returns the line of each innermost node that contains an error. */
function findErrorLines(node) {
  if (!node.hasError) return [];
  const childLines = node.children.flatMap(findErrorLines);
  return childLines.length > 0 ? childLines : [node.startPosition.row + 1];
}

const filePath = process.argv[2];
const parser = new Parser();
parser.setLanguage(filePath.endsWith('.swift') ? Swift : Kotlin);
process.stdout.write(JSON.stringify(findErrorLines(parser.parse(readFileSync(filePath, 'utf8')).rootNode)));
