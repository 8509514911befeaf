const { transformSync } = require('esbuild');

// The pure modules only need their types stripped, so their tests skip React Native's Babel preset.
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, { loader: 'ts', format: 'cjs', sourcemap: true, sourcefile });
  },
};
