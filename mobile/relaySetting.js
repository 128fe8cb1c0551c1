// RELAY_URL, the one setting of a phone build, as Metro and Babel take it.
const {RELAY_URL = ''} = process.env;

const EXAMPLE = 'RELAY_URL=https://relay.example.com';

const requireUsableRelayUrl = ({dev}) => {
  if (!RELAY_URL) {
    if (dev) {
      return;
    }
    throw new Error(
      `A release build needs the relay's address. Set it in the environment, as in ${EXAMPLE}`,
    );
  }
  if (!/^https?:\/\/[^\s?#@]+$/.test(RELAY_URL) || !URL.canParse(RELAY_URL)) {
    throw new Error(`RELAY_URL must be a plain address, as in ${EXAMPLE}`);
  }
  if (!dev && !RELAY_URL.startsWith('https:')) {
    throw new Error(
      'RELAY_URL must start with https://, since a release build refuses plain HTTP',
    );
  }
};

/** A Babel plugin that writes the address in place of `process.env.RELAY_URL`. */
const inlineRelayUrl = ({types}) => ({
  visitor: {
    MemberExpression: expression => {
      if (expression.matchesPattern('process.env.RELAY_URL')) {
        expression.replaceWith(types.stringLiteral(RELAY_URL));
      }
    },
  },
});

module.exports = {RELAY_URL, inlineRelayUrl, requireUsableRelayUrl};
