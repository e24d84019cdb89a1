import { AxiosError } from 'axios';

import { createHttpClient, sendHttpRequest } from './httpClient';

function createRespondingClient(status, data) {
  const httpClient = createHttpClient('https://api.test');
  httpClient.defaults.adapter = async (config) => {
    const response = { status, data, headers: {}, config };
    if (status === 200) return response;
    throw new AxiosError('Request failed', undefined, config, null, response);
  };
  return httpClient;
}

it.each([
  [200, '<html>Sign in to Wi-Fi</html>', 'network_error'],
  [502, '<html>Bad Gateway</html>', 'network_error'],
  [502, '', 'network_error'],
  [504, '{"message":"Endpoint request timed out"}', 'network_error'],
  [413, '', 'unexpected_error'],
  [413, '<html>Request Entity Too Large</html>', 'unexpected_error'],
  [502, '{"code":"step_generation_failed","message":"","fields":{},"reason":null}', 'step_generation_failed'],
])('maps status %i with the body %j to %s', async (status, body, expectedCode) => {
  const { error } = await sendHttpRequest(createRespondingClient(status, body), { url: '/learners' }, null);

  expect(error.code).toBe(expectedCode);
});
