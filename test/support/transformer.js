const swcJest = require('@swc/jest');
const babelJest = require('babel-jest');

const WORKLET_IMPORT =
  /from 'react-native-(gesture-handler|reanimated|worklets)'/;

function createSwcTransformer(parser) {
  return swcJest.createTransformer({
    swcrc: false,
    inputSourceMap: false,
    sourceMaps: true,
    jsc: {
      parser,
      target: 'es2022',
      transform: {
        react: { runtime: 'automatic' },
        // As with React Native's Babel preset, class fields are plain assignments.
        useDefineForClassFields: false,
      },
    },
    // As with Metro's inline requires, a module loads when it is first used.
    module: { lazy: { patterns: ['.*'] } },
  });
}

const babelTransformer = babelJest.createTransformer();
const typeScriptTransformer = createSwcTransformer({ syntax: 'typescript' });
const flowTransformer = createSwcTransformer({
  syntax: 'flow',
  jsx: true,
  enums: true,
  components: true,
});

/** SWC is many times faster than Babel, but the worklets plugin exists only for Babel. */
function selectTransformer(source, filePath) {
  if (!filePath.includes('node_modules') && WORKLET_IMPORT.test(source)) {
    return babelTransformer;
  }
  return /\.tsx?$/.test(filePath) ? typeScriptTransformer : flowTransformer;
}

module.exports = {
  getCacheKey: (source, filePath, options) =>
    selectTransformer(source, filePath).getCacheKey(source, filePath, options),
  process: (source, filePath, options) =>
    selectTransformer(source, filePath).process(source, filePath, options),
};
