import project from '../eslint.config.mjs';

// Each start of the app loads its modules afresh, which `import` cannot do.
export default [...project, { rules: { '@typescript-eslint/no-require-imports': 'off' } }];
