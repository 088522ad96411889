import { MAX_YAML_BYTES } from '@ekimae/contract/releases';
import { normalizeStaffYaml } from '@ekimae/contract/staffYaml';
import {
  type Document,
  type ErrorCode,
  isMap,
  isNode,
  isScalar,
  LineCounter,
  parseDocument,
  visit,
} from 'yaml';
import type { z } from 'zod';

import { HttpError } from '../http/HttpError';

const MAX_LISTED_PROBLEM_COUNT = 500;
const MAX_ALIAS_COUNT = 10_000;
/** The parser describes these common mistakes in the terms of the YAML specification. */
const SYNTAX_MESSAGES: Partial<Record<ErrorCode, string>> = {
  MULTILINE_IMPLICIT_KEY: 'Expected "key: value", with a space after the colon.',
  BLOCK_AS_IMPLICIT_KEY: 'Quote a value that contains ": ", or check the next line\'s indentation.',
  BAD_SCALAR_START: 'Quote a value that starts with a symbol.',
  MULTIPLE_DOCS: 'Remove the "---". A file holds one document.',
};

export interface YamlProblem {
  /** The keys and indexes that lead to the value, such as `['lines', 0, 'id']`. */
  path: readonly PropertyKey[];
  message: string;
}

export interface StaffYaml<Value> {
  value: Value;
  /** Answers 400 with the line of each problem, if there is any. For checks against other data. */
  rejectProblems(problems: readonly YamlProblem[]): void;
}

/**
 * Parses and validates a file that staff write by hand, and answers 400 `invalid_yaml` with the
 * line of every problem. Every scalar reaches `schema` as the string that was typed, so `007`,
 * `07:30` and `no` need no quotes; `scalars.ts` has the schemas for other types. A key without a
 * value is absent.
 */
export function parseStaffYaml<Schema extends z.ZodType>(
  fileName: string,
  fileText: string,
  schema: Schema,
): StaffYaml<z.output<Schema>> {
  const byteCount = Buffer.byteLength(fileText);
  if (byteCount > MAX_YAML_BYTES) {
    const message = `${fileName} has ${byteCount} bytes; the limit is ${MAX_YAML_BYTES}.`;
    throw new HttpError(413, 'payload_too_large', message);
  }
  const text = normalizeStaffYaml(fileText);
  const lineCounter = new LineCounter();
  const document = parseDocument(text, {
    schema: 'failsafe',
    merge: true,
    prettyErrors: false,
    lineCounter,
  });

  function createError(problems: { offset: number; message: string }[]): HttpError {
    const lines = problems
      .sort((left, right) => left.offset - right.offset)
      .slice(0, MAX_LISTED_PROBLEM_COUNT)
      .map(
        ({ offset, message }) => `${fileName} line ${lineCounter.linePos(offset).line}: ${message}`,
      );
    if (problems.length > lines.length)
      lines.push(`... and ${problems.length - lines.length} more.`);
    return new HttpError(400, 'invalid_yaml', lines.join('\n'));
  }

  function locateProblem({ path, message }: YamlProblem) {
    const prefix = path.length > 0 ? `${path.map(String).join('.')}: ` : '';
    return { offset: findOffset(document, path), message: prefix + message };
  }

  const syntaxProblems = listSyntaxProblems(text, document);
  if (syntaxProblems.length > 0) throw createError(syntaxProblems);
  const result = schema.safeParse(toPlainValue(fileName, document), { reportInput: true });
  if (!result.success)
    throw createError(result.error.issues.flatMap(toProblems).map(locateProblem));
  return {
    value: result.data,
    rejectProblems(problems) {
      if (problems.length > 0) throw createError(problems.map(locateProblem));
    },
  };
}

function listSyntaxProblems(text: string, document: Document) {
  const undecodedOffset = text.search(/[\0\uFFFD]/);
  if (undecodedOffset >= 0) {
    return [{ offset: undecodedOffset, message: 'Not UTF-8. Save the file as UTF-8.' }];
  }
  // The parser reports a key or item with such indentation on another line, or misreads it.
  const indentOffset = text.search(/^ *[\t\u3000][\t\u3000 ]*(- |\w+:)/m);
  if (indentOffset >= 0) {
    return [
      { offset: indentOffset, message: 'Indent with spaces, not tabs or full-width spaces.' },
    ];
  }
  const problems = document.errors.map(({ pos, code, message }) => ({
    offset: pos[0],
    message: SYNTAX_MESSAGES[code] ?? message,
  }));
  const anchors = new Set<string | undefined>();
  visit(document, {
    Value: (_key, { anchor }) => void anchors.add(anchor),
    Alias(_key, { source, range }) {
      if (anchors.has(source)) return;
      const message = `*${source} refers to no anchor. Quote a value that starts with *.`;
      problems.push({ offset: range?.[0] ?? 0, message });
    },
  });
  return problems;
}

function toPlainValue(fileName: string, document: Document): unknown {
  visit(document, {
    Pair(_key, { value }) {
      if (!isScalar(value) || value.type !== 'PLAIN') return undefined;
      // YAML reads an unquoted colour such as `#1A73E8` as a comment after an empty value.
      const colour = /^[0-9a-f]{6}\b/i.exec(value.comment ?? '')?.[0];
      if (!value.source && colour) value.value = `#${colour}`;
      else if (['', '~', 'null'].includes(value.source ?? '')) return visit.REMOVE;
      return undefined;
    },
  });
  try {
    return document.toJS({ maxAliasCount: MAX_ALIAS_COUNT }) || {};
  } catch (error) {
    // Excessive alias expansion is reported only here.
    throw new HttpError(400, 'invalid_yaml', `${fileName}: ${(error as Error).message}`);
  }
}

export function toProblems(issue: z.core.$ZodIssue): YamlProblem[] {
  const { path, input, message } = issue;
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], message: 'Unknown key' }));
  }
  if (input === undefined && issue.code !== 'custom') {
    return [{ path, message: 'A value is required' }];
  }
  if (issue.code === 'invalid_type' && issue.expected === 'array') {
    return [{ path, message: 'Expected a list, with "- " before each item' }];
  }
  const isScalarInput = typeof input === 'string' || typeof input === 'number';
  return [
    {
      path,
      message: isScalarInput ? `${message} (found "${String(input).slice(0, 80)}")` : message,
    },
  ];
}

/** The offset of the key or item at `path`, or else of its nearest ancestor in the file. */
function findOffset(document: Document, path: readonly PropertyKey[]): number {
  if (path.length === 0) return 0;
  const parentPath = path.slice(0, -1);
  const parent = document.getIn(parentPath, true);
  const node = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && key.value === path.at(-1))?.key
    : document.getIn(path, true);
  return isNode(node) && node.range ? node.range[0] : findOffset(document, parentPath);
}
