const TEST_FILES = '\\.test\\.tsx?$|/testing/';

export default {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'core-imports-no-workspace',
      severity: 'error',
      from: { path: '^core/' },
      to: { path: '^(backend|frontend|dev)/' },
    },
    {
      name: 'core-has-no-io',
      severity: 'error',
      from: { path: '^core/', pathNot: TEST_FILES },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'frontend-not-to-backend',
      severity: 'error',
      from: { path: '^frontend/' },
      to: { path: '^backend/' },
    },
    {
      name: 'backend-not-to-frontend',
      severity: 'error',
      from: { path: '^backend/' },
      to: { path: '^frontend/' },
    },
    {
      name: 'production-not-to-dev',
      severity: 'error',
      from: { path: '^(core|backend|frontend)/', pathNot: TEST_FILES },
      to: { path: `^(dev|e2e|bench)/|^\\w+/testing/` },
    },
    {
      name: 'ui-not-to-app-state',
      severity: 'error',
      from: { path: '^frontend/src/(ui|theme)/', pathNot: TEST_FILES },
      to: { path: '^frontend/src/(features|components|store|session|sync|navigation|api)/' },
    },
    {
      name: 'components-not-to-features',
      severity: 'error',
      from: { path: '^frontend/src/(components|store|sync)/' },
      to: { path: '^frontend/src/features/' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^\\w+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
