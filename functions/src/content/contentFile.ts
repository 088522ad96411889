import { z } from 'zod';

import type { ContentSection } from './ContentSection';
import { parseStaffYaml, toProblems, type YamlProblem } from '../yaml/parseStaffYaml';
import { yamlBooleanSchema, yamlTextSchema } from '../yaml/scalars';

export type ItemAction = { type: 'put'; input: unknown } | { type: 'remove' } | { type: 'invalid' };

export interface FileItem {
  path: [sectionKey: string, index: number];
  action: ItemAction;
}

export interface ContentFile {
  /** The sections that the file has, in the order of application, with their items by id. */
  itemsBySection: Map<ContentSection, Map<string, FileItem>>;
  /** Answers 400 if the file has problems of form, or if `referenceProblems` is not empty. */
  rejectProblems(referenceProblems: YamlProblem[]): void;
}

const defaultIdSchema = z.object({ id: yamlTextSchema }).transform(({ id }) => id);
const listSchema = z.array(z.unknown());
const itemMapSchema = z.looseObject({ remove: yamlBooleanSchema.default(false) });

/** Validates item by item, so that one invalid item does not hide the problems of the others. */
export function parseContentFile(
  fileName: string,
  text: string,
  sections: readonly ContentSection[],
): ContentFile {
  const keys = sections.map(({ key }) => key);
  const keysMessage = `Expected one of the top-level keys ${keys.join(', ')}`;
  const yaml = parseStaffYaml(fileName, text, z.record(z.string(), z.unknown(), keysMessage));
  const problems: YamlProblem[] = Object.keys(yaml.value)
    .filter((key) => !keys.includes(key))
    .map((key) => ({ path: [key], message: `Unknown key. ${keysMessage}` }));
  if (Object.keys(yaml.value).length === 0) problems.push({ path: [], message: keysMessage });

  function validateInput<Value>(schema: z.ZodType<Value>, input: unknown, path: PropertyKey[]) {
    const { data, error } = schema.safeParse(input, { reportInput: true });
    for (const problem of error?.issues.flatMap(toProblems) ?? []) {
      problems.push({ ...problem, path: [...path, ...problem.path] });
    }
    return data;
  }

  function readItem(section: ContentSection, rawItem: unknown, path: FileItem['path']) {
    const itemMap = validateInput(itemMapSchema, rawItem, path);
    if (!itemMap) return {};
    const { remove, ...fields } = itemMap;
    const idSchema = section.idSchema ?? defaultIdSchema;
    if (remove)
      return { id: validateInput(idSchema, fields, path), action: { type: 'remove' } as const };
    const input = validateInput(section.itemSchema, fields, path);
    if (input === undefined) {
      return { id: idSchema.safeParse(fields).data, action: { type: 'invalid' } as const };
    }
    return { id: validateInput(idSchema, fields, path), action: { type: 'put', input } as const };
  }

  function readSection(section: ContentSection): Map<string, FileItem> {
    const items = new Map<string, FileItem>();
    validateInput(listSchema, yaml.value[section.key], [section.key])?.forEach((rawItem, index) => {
      const path: FileItem['path'] = [section.key, index];
      const { id, action } = readItem(section, rawItem, path);
      if (id === undefined || !action) return;
      if (items.has(id)) problems.push({ path, message: `"${id}" is listed twice` });
      else items.set(id, { path, action });
    });
    return items;
  }

  return {
    itemsBySection: new Map(
      sections
        .filter(({ key }) => key in yaml.value)
        .map((section) => [section, readSection(section)]),
    ),
    rejectProblems: (referenceProblems) => yaml.rejectProblems([...problems, ...referenceProblems]),
  };
}
