const ENTITIES = {amp: '&', lt: '<', gt: '>', quot: '"'};

const wordsOf = html =>
  html
    .replace(/<[^>]*>/g, ' ')
    .replace(/&(#?)(\w+);/g, (_, isNumber, name) =>
      isNumber ? String.fromCodePoint(Number(`0${name}`)) : ENTITIES[name],
    )
    .replace(/\s+/g, ' ');

/**
 * A browser without a screen: it keeps cookies and follows redirects. An answer has
 * `status`, `headers`, the final `path`, `bytes`, `html`, and the page's `words`.
 */
export const visitDesk = (url, commonHeaders) => {
  const cookies = new Map();
  const setCookies = [];

  const send = async (path, {headers, ...request}) => {
    const response = await fetch(url + path, {
      ...request,
      redirect: 'manual',
      headers: {
        Cookie: [...cookies].map(pair => pair.join('=')).join('; '),
        ...commonHeaders,
        ...headers,
      },
    });
    for (const line of response.headers.getSetCookie()) {
      setCookies.push(line);
      cookies.set(...line.split(';')[0].split('='));
    }
    const bytes = Buffer.from(await response.arrayBuffer());
    if (response.status === 303) {
      return send(response.headers.get('location'), {});
    }
    const {status} = response;
    const isDownload = response.headers.has('content-disposition');
    return {
      status,
      headers: response.headers,
      path,
      bytes,
      // Worked out when asked for, so that a benchmark times the relay alone.
      get html() {
        return bytes.toString();
      },
      get words() {
        return isDownload ? '' : wordsOf(bytes.toString());
      },
    };
  };

  return {
    cookies,
    setCookies,
    get: path => send(path, {}),
    /** `fields` is an object, or FormData for an upload. */
    post: (path, fields, headers) =>
      send(path, {
        method: 'POST',
        headers: {Origin: url, ...headers},
        body: fields instanceof FormData ? fields : new URLSearchParams(fields),
      }),
  };
};

/** `login` is `{serial, username, password}`. */
export const signInAtDesk = async (url, login) => {
  const visitor = visitDesk(url);
  const {path, words} = await visitor.post('/desk/sign-in', login);
  if (path !== '/desk') {
    throw new Error(`Could not sign in: ${words}`);
  }
  return visitor;
};
