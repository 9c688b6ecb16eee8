import { createServer } from 'node:http';

import { OAuth2Issuer, OAuth2Service } from 'oauth2-mock-server';

export const CLIENT_ID = 'test-client';

/** A local OpenID provider in Google's place. Whoever is `person` signs in without being asked. */
export async function startProvider() {
  const issuer = new OAuth2Issuer();
  await issuer.keys.generate('RS256');
  const service = new OAuth2Service(issuer);

  const provider = {
    url: '',
    person: 'asha',
    down: false,
    idToken: (claims = {}) =>
      issuer.buildToken({
        scopesOrTransform: (_, payload) => {
          const sub = claims.sub ?? provider.person;
          Object.assign(payload, { sub, email: `${sub}@example.org`, aud: CLIENT_ID }, claims);
        },
      }),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };

  // oauth2-mock-server has only the code flow. Google also gives an ID token in the fragment.
  service.on('beforeAuthorizeRedirect', ({ url }, { idToken, query }) => {
    if (!idToken) return;
    url.search = '';
    url.hash = new URLSearchParams({ state: query.state, id_token: idToken });
  });
  const server = createServer(async (request, response) => {
    if (provider.down) return void response.writeHead(500).end();
    const query = new URL(request.url, provider.url).searchParams;
    if (query.get('response_type') === 'id_token') {
      const claims = { aud: query.get('client_id'), nonce: query.get('nonce') };
      request.idToken = await provider.idToken(claims);
    }
    service.requestHandler(request, response);
  });
  await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
  provider.url = issuer.url = `http://127.0.0.1:${server.address().port}`;
  return provider;
}
