/** The API's own status 500. The app treats a 5xx without this body as an unreachable server. */
export const SERVER_ERROR_RESPONSE = {
  status: 500,
  json: {
    code: 'server_error',
    message: 'Something went wrong on our side. Try again.',
    fields: {},
    reason: null,
  },
};
