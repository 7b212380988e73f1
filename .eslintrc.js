const ICON_BARREL = {
  name: 'lucide-react-native',
  message: 'Import from lucide-react-native/icons/<name>: the barrel adds 2.6 MB of bytecode.',
  allowTypeImports: true,
};

/** Returns an override that forbids `files` to import from any of `directories`. */
function forbidImports(files, directories) {
  const patterns = directories.map(directory => ({
    group: [`**/${directory}/**`],
    message: 'Imports run one way; see docs/architecture.md.',
    // The generated API types describe the data of every layer.
    allowTypeImports: directory === 'services',
  }));
  return {
    files,
    excludedFiles: ['**/__tests__/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL], patterns }],
    },
  };
}

const OUTSIDE_APP = ['dev', 'server'];
const USER_INTERFACE = ['screens', 'components', 'hooks', 'context', 'navigation'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'build', 'server/dist', 'src/services/api/generated'],
  reportUnusedDisableDirectives: true,
  rules: {
    curly: ['error', 'multi-line'],
    'no-void': ['error', { allowAsStatement: true }],
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['**/__tests__/**', 'server/test/**', 'e2e/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    forbidImports(['App.tsx', 'index.js', 'src/**'], OUTSIDE_APP),
    forbidImports(['src/components/**', 'src/hooks/**'], [...OUTSIDE_APP, 'screens']),
    forbidImports(['src/services/**'], [...OUTSIDE_APP, ...USER_INTERFACE]),
    forbidImports(['src/utils/**'], [...OUTSIDE_APP, ...USER_INTERFACE, 'services']),
    forbidImports(['dev/**'], ['server']),
    forbidImports(['server/src/**'], ['dev']),
  ],
};
