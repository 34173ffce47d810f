// An error, as PayPal words it.

const WORDING = {
  400: [
    'INVALID_REQUEST',
    'Request is not well-formed, syntactically incorrect, or violates schema.',
  ],
  401: [
    'AUTHENTICATION_FAILURE',
    'Authentication failed due to missing authorization header, or invalid authentication credentials.',
  ],
  403: [
    'NOT_AUTHORIZED',
    'Authorization failed due to insufficient permissions.',
  ],
  404: ['RESOURCE_NOT_FOUND', 'The specified resource does not exist.'],
  422: [
    'UNPROCESSABLE_ENTITY',
    'The requested action could not be performed, semantically incorrect, or failed business validation.',
  ],
  429: ['RATE_LIMIT_REACHED', 'Too many requests.'],
  500: ['INTERNAL_SERVER_ERROR', 'An internal server error occurred.'],
};

export class Rejection extends Error {
  readonly body: object;

  constructor(
    readonly status: keyof typeof WORDING,
    issue?: string,
    links?: object[]
  ) {
    const [name, message] = WORDING[status];
    super(issue ?? name);
    const details = issue && [{ issue }];
    this.body = { name, message, debug_id: 'imitation', details, links };
  }
}
