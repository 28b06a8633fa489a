const { dirname, resolve } = require('node:path');

/** Compiles Metro's `require.context(directory)`, which Jest lacks, to Expo Router's equivalent. */
module.exports = ({ template, types }) => ({
  visitor: {
    CallExpression(path, { filename }) {
      if (!path.get('callee').matchesPattern('require.context')) return;
      if (filename.includes('node_modules')) return;
      const directory = resolve(dirname(filename), path.node.arguments[0].value);
      path.replaceWith(
        template.expression.ast`
          require('expo-router/testing-library').getMockContext(${types.stringLiteral(directory)})
        `,
      );
    },
  },
});
