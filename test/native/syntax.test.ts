import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const sampleDirectory = mkdtempSync(path.join(tmpdir(), 'pacelight-syntax-'));

afterAll(() => rmSync(sampleDirectory, { recursive: true }));

// tree-sitter's addon patches its own classes on load, which fails when Jest loads it twice in one worker.
function findErrorLines(filePath) {
  return JSON.parse(
    execFileSync(process.execPath, [path.join(__dirname, 'printErrorLines.js'), filePath], { encoding: 'utf8' }),
  );
}

const sourcePaths = ['targets', 'modules', 'plugins']
  .flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), { recursive: true }).map((name) => path.join(directory, name)),
  )
  .filter((filePath) => /\.(swift|kt)$/.test(filePath) && !filePath.includes('/build/'));

test('finds Swift and Kotlin sources', () => {
  expect(new Set(sourcePaths.map((filePath) => path.extname(filePath)))).toEqual(new Set(['.swift', '.kt']));
});

test.each(sourcePaths)('%s has no syntax error', (filePath) => {
  expect(findErrorLines(path.join(PROJECT_ROOT, filePath))).toEqual([]);
});

test.each([
  ['Broken.swift', 'struct Entry {\n  let count: = 1\n}\n'],
  ['Broken.kt', 'class Entry {\n  val count: = 1\n}\n'],
  ['Unclosed.swift', 'func run() {\n  print(1\n}\n'],
  ['Unclosed.kt', 'fun run() {\n  print(1\n}\n'],
])('reports a syntax error in %s', (fileName, source) => {
  const filePath = path.join(sampleDirectory, fileName);
  writeFileSync(filePath, source);
  expect(findErrorLines(filePath)).not.toEqual([]);
});
