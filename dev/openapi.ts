// npm run -s openapi: prints the API's OpenAPI file, from the endpoint table.
import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { API_ROOT, endpoints, hasBody, type Endpoint } from '@ohtli/contract';
import { z } from 'zod';

const json = (schema: z.ZodType) => ({
  content: { 'application/json': { schema } },
});

const refusal = z
  .object({
    error: z.looseObject({
      code: z.string(),
      message: z.string(),
      fields: z.record(z.string(), z.string()).optional(),
    }),
  })
  .meta({ id: 'Refusal' });

function routeOf(operationId: string, endpoint: Endpoint): RouteConfig {
  const { method, path, summary, access, input, reply, paged } = endpoint;
  const fields = (inPath: boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(
          ([name]) => path.split('/').includes(`:${name}`) === inPath
        )
      )
    );
  return {
    operationId,
    method,
    summary,
    path: API_ROOT + path.replace(/:(\w+)/g, '{$1}'),
    tags: [access],
    security: access === 'anyone' ? [] : [{ bearer: [] }],
    request: {
      params: fields(true),
      ...(hasBody(endpoint)
        ? { body: json(fields(false)) }
        : { query: fields(false) }),
    },
    responses: {
      200: {
        description: 'Done',
        ...json(
          z.object({
            data: reply,
            ...(paged && { next: z.string().nullable() }),
          })
        ),
      },
      default: { description: 'Refused', ...json(refusal) },
    },
  };
}

const generator = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'bearer',
    component: { type: 'http', scheme: 'bearer' },
  },
  ...Object.entries<Endpoint>(endpoints).map(([name, endpoint]) => ({
    type: 'route' as const,
    route: routeOf(name, endpoint),
  })),
]);
const document = generator.generateDocument({
  openapi: '3.1.0',
  info: { title: 'Ohtli', version: '1' },
});
console.log(JSON.stringify(document, null, 2));
