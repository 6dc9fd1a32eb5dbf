// Messages are parsed when the app is built, so that no start has to.
const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');
const mapValues = require('lodash/mapValues');

/**
 * Lingui would format a plural's "#" with the language's decimal and group marks. Turned into a value of its own, it is
 * formatted with the device's marks instead (see language.js).
 */
const withCountValues = (tokens, count) =>
  tokens.map((token) => {
    if (typeof token === 'string') return token === '#' && count ? [`#${count}`] : token;
    const [name, type, forms] = token;
    return type === 'plural' ? [name, type, mapValues(forms, (form) => form && withCountValues(form, name))] : token;
  });

const compile = (message) => withCountValues(compileMessageOrThrow(message));

/** Compiles the English that Lingui's macro has left in each call. */
const compileEnglish = ({ types }) => ({
  visitor: {
    Program: {
      exit: (program) =>
        program.traverse({
          CallExpression({
            node: {
              callee,
              arguments: [descriptor],
            },
          }) {
            if (callee.property?.name !== '_') return;
            const message = descriptor?.properties?.find(({ key }) => key?.name === 'message');
            if (types.isStringLiteral(message?.value)) message.value = types.valueToNode(compile(message.value.value));
          },
        }),
    },
  },
});

/** English stays in the code, as the text of each message. */
const BABEL_PLUGINS = [['@lingui/babel-plugin-lingui-macro', { stripMessageField: false }], compileEnglish];

module.exports = { compile, BABEL_PLUGINS };
