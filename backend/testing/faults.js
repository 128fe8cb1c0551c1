const hangUp = (request, reply) => {
  reply.hijack();
  request.raw.socket.destroy();
};

const answerWith = status => (request, reply) =>
  reply.code(status).send({
    error: {401: 'unauthorised', 404: 'not_found'}[status] ?? 'fault',
    message: `Fault ${status}`,
  });

const BLOCKED_PAGE = '<html><h1>This site is blocked</h1></html>';

const answerAsFilter = (reply, {filter, page = BLOCKED_PAGE}) =>
  reply.code(filter).type('text/html').send(page);

// These act instead of the relay, so nothing is stored.
const BEFORE_HANDLING = {
  loseRequest: hangUp,
  stall: (request, reply) => reply.hijack(),
  portal: (request, reply) =>
    reply.type('text/html').send('<html><h1>Join our Wi-Fi</h1></html>'),
};

// These act once the relay has committed.
const AFTER_HANDLING = {
  loseAnswer: ({raw}) => raw.socket.destroy(),
  cut: ({raw}, reply, payload) =>
    raw.socket.end(
      Buffer.concat([
        Buffer.from(
          `HTTP/1.1 200 OK\r\nContent-Encoding: gzip\r\nContent-Length: ${payload.length}\r\n\r\n`,
        ),
        payload.subarray(0, payload.length / 2),
      ]),
    ),
};

/**
 * Test-only switches on a relay. A fault is a status of the relay's own, a name
 * from the tables above, `{filter, page}` for a status from a Wi-Fi filter or a
 * proxy, `{body}` to answer 200 with, or `{hold}`, a function that is awaited
 * between the commit and the answer.
 */
export const addFaultSwitches = app => {
  let armed = [];
  const requests = [];

  app.decorateRequest('fault', null);
  app.addHook('preHandler', async (request, reply) => {
    const route = `${request.method} ${request.routeOptions.url}`;
    const {body, headers, query} = request;
    requests.push({
      route,
      headers,
      query,
      body: Buffer.isBuffer(body) ? String(body) : body,
    });
    const index = armed.findIndex(entry => entry.route === route);
    const fault = index < 0 ? null : armed.splice(index, 1)[0].fault;
    request.fault = fault;
    if (typeof fault === 'number') {
      return answerWith(fault)(request, reply);
    }
    if (fault?.filter) {
      return answerAsFilter(reply, fault);
    }
    if (fault?.body) {
      return reply
        .type('application/json')
        .header('ETag', '"fault"')
        .send(fault.body);
    }
    return BEFORE_HANDLING[fault]?.(request, reply);
  });
  app.addHook('onSend', async (request, reply, payload) => {
    await request.fault?.hold?.();
    AFTER_HANDLING[request.fault]?.(request, reply, payload);
    return payload;
  });

  return {
    /** The next calls of a route, such as 'POST /export', each meet one fault. */
    failNext: (route, ...faults) =>
      armed.push(...faults.map(fault => ({route, fault}))),
    requestsTo: route => requests.filter(request => request.route === route),
    heal: () => {
      armed = [];
      requests.length = 0;
    },
  };
};
