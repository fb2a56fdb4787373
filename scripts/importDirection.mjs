import { dirname, join, relative, resolve, sep } from 'node:path';
import { ROOT } from './run.mjs';

/** The folders of src/. Each may import those after it. */
const LAYERS = 'app screens ui export speech transfer pro library render analysis media platform notes time'.split(' ');
const SOURCE = join(ROOT, 'src');

/** @param {string} path */
const layerOf = (path) => relative(SOURCE, path).split(sep)[0];

/** @type {import('eslint').Rule.RuleModule} */
export const importDirection = {
  meta: {
    type: 'problem',
    messages: {
      upward: '{{from}}/ may not import {{to}}/: imports point down the list of layers.',
      unknown: '{{from}} is not in the list of layers.',
    },
  },
  create(context) {
    const from = layerOf(context.filename);
    if (!LAYERS.includes(from))
      return { Program: (node) => context.report({ node, messageId: 'unknown', data: { from } }) };

    return {
      ':matches(ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration) > Literal.source'(
        node,
      ) {
        const name = node.value;
        if (!/^(@\/|\.)/.test(name)) return;
        const to = layerOf(
          name.startsWith('@/') ? join(SOURCE, name.slice(2)) : resolve(dirname(context.filename), name),
        );
        if (LAYERS.slice(0, LAYERS.indexOf(from)).includes(to))
          context.report({ node, messageId: 'upward', data: { from, to } });
      },
    };
  },
};
