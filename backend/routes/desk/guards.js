import {Refusal} from '../../services/refusal.js';

const PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; frame-ancestors 'none'; base-uri 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  // With no-referrer, a browser would hide the origin of the desk's own forms.
  'Referrer-Policy': 'same-origin',
};

// Browsers send Sec-Fetch-Site over TLS and to localhost, and Origin with every form.
const isFromAnotherSite = ({host, headers}) => {
  const {'sec-fetch-site': site, origin} = headers;
  if (site) {
    return site !== 'same-origin';
  }
  return origin !== undefined && origin.replace(/^https?:\/\//, '') !== host;
};

/** Runs before a body is read, so it holds for uploads too. */
export const guardPages = app => {
  app.addHook('onRequest', async (request, reply) => {
    reply.headers(PAGE_HEADERS);
    const onlyReads = ['GET', 'HEAD'].includes(request.method);
    if (!onlyReads && isFromAnotherSite(request)) {
      const message =
        'This form was sent from another site, so nothing was changed.';
      throw new Refusal(403, 'other_site', message);
    }
  });
  app.addHook('preValidation', async request => {
    request.body ??= {};
    request.query = Object.fromEntries(
      Object.entries(request.query).map(([name, value]) => [
        name,
        [value].flat().at(-1),
      ]),
    );
  });
};

/** Every field is text. Of a repeated one the last counts, as in a query. */
export const readFormFields = text =>
  Object.fromEntries(new URLSearchParams(text));

// The origin tells of TLS even where the proxy has not been named.
export const cookieOptions = ({protocol, headers: {origin}}) => ({
  path: '/desk',
  httpOnly: true,
  sameSite: 'lax',
  secure: protocol === 'https' || Boolean(origin?.startsWith('https:')),
});
