import { readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod/v3';

import { NOT_CONNECTED_SNAPSHOT, widgetSnapshotSchema } from '@/core/widgetSnapshot';

const swiftSource = readFileSync(path.resolve(__dirname, '../../targets/widget/WidgetSnapshot.swift'), 'utf8');

const figuresSchema = widgetSnapshotSchema.shape.figures.unwrap();
const itemSchema = widgetSnapshotSchema.shape.message;
const iconSchema = itemSchema.shape.icon;

function getSwiftType(schema) {
  if (schema === figuresSchema) return 'WidgetFigures';
  if (schema === itemSchema) return 'WidgetItem';
  if (schema === iconSchema) return 'WidgetIcon';
  if (schema instanceof z.ZodNullable) return `${getSwiftType(schema.unwrap())}?`;
  if (schema instanceof z.ZodArray) return `[${getSwiftType(schema.element)}]`;
  if (schema instanceof z.ZodString) return 'String';
  return schema instanceof z.ZodNumber ? 'Double' : undefined;
}

function readDeclarationBody(name) {
  return new RegExp(`(?:struct|enum) ${name}:[^{]*{([^}]*)}`).exec(swiftSource)[1];
}

test.each([
  ['WidgetSnapshot', widgetSnapshotSchema],
  ['WidgetFigures', figuresSchema],
  ['WidgetItem', itemSchema],
])('the Swift %s has the fields and types of its schema', (name, schema) => {
  const swiftFields = [...readDeclarationBody(name).matchAll(/let (\w+): (\S+)/g)];
  expect(swiftFields.map(([, field, type]) => [field, type.replace('URL', 'String')])).toEqual(
    Object.entries(schema.shape).map(([field, fieldSchema]) => [field, getSwiftType(fieldSchema)]),
  );
});

test('the Swift WidgetIcon has the cases of its schema', () => {
  expect(readDeclarationBody('WidgetIcon').replace('case', '').match(/\w+/g)).toEqual(iconSchema.options);
});

test('the Swift not-connected message equals the TypeScript one', () => {
  const [, icon, title, detail, url] =
    /icon: \.(\w+),\s+title: "(.+?)",\s+detail: "(.+?)",\s+url: URL\(string: "(.+?)"/.exec(swiftSource);
  expect({ icon, title, detail, url }).toEqual(NOT_CONNECTED_SNAPSHOT.message);
});
