const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

/** Each layer may import the layers after it, never those before it. */
const layers = (root, names) =>
  names
    .slice(1)
    .map((name, index) =>
      forbid(
        `${root}/${name} imports a higher layer`,
        { path: `^${root}/(${name})/` },
        { path: `^${root}/(${names.slice(0, index + 1).join('|')})/` },
      ),
    );

const shipped = { path: '^(core|backend|mobile)/', pathNot: '^[^/]+/(test/|jest\\.)' };

/** @type {import('dependency-cruiser').IConfiguration} */
module.exports = {
  forbidden: [
    forbid('import cycle', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('unresolved project import', {}, { path: '^(\\.|@/|@tertius/)', couldNotResolve: true }),
    forbid('shipped code imports a stand-in or a test', shipped, {
      path: '^(dev|bench|test|scripts|(core|backend|mobile)/test)/',
    }),
    forbid('core imports an app', { path: '^core/' }, { path: '^(backend|mobile)/' }),
    forbid('core imports Node', { path: '^core/src/' }, { dependencyTypes: ['core'] }),
    forbid('backend imports mobile', { path: '^backend/src/' }, { path: '^mobile/' }),
    forbid('mobile imports backend', { ...shipped, path: '^mobile/' }, { path: '^backend/' }),
    forbid(
      'core is imported past its index',
      { ...shipped, path: '^(backend|mobile)/' },
      { path: '^core/', pathNot: '^core/src/[^/]+/index\\.ts$' },
    ),
    ...layers('backend/src', ['routes|jobs|middleware', 'services', 'models']),
    forbid(
      'only entry points import adapters',
      { path: '^backend/src/', pathNot: '^backend/src/(main\\.ts|adapters/)' },
      { path: '^backend/src/adapters/' },
    ),
    ...layers('mobile', ['app', 'components', 'hooks', 'services|stores', 'lib']),
    forbid(
      'the UI kit imports a feature',
      { path: '^mobile/components/ui/' },
      {
        path: '^(mobile/(components|services)|core)/',
        pathNot: '^(mobile/components/ui|core/src/(text|schemas))/',
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(mobile/(dist[^/]*|ios|android|\\.expo)|core/data)/|node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
