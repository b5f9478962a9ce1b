import type { paths } from '../generated/schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The OpenAPI paths that define `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends undefined ? never : Path;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type Content<Message> = Message extends { content: infer Media } ? Media[keyof Media] : void;

type SuccessStatus = 200 | 201 | 202 | 204;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? Content<Responses[keyof Responses & SuccessStatus]>
    : never;

export type RequestBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { requestBody: infer Body } ? Content<Body> : undefined;

type UrlParameters<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { parameters: infer Parameters } ? Omit<Parameters, 'header' | 'cookie'> : never;

/** The `path`, `query` and `body` that an operation takes. */
export type RequestInput<Method extends HttpMethod, Path extends keyof paths> = UrlParameters<Method, Path> &
  (RequestBody<Method, Path> extends undefined ? { body?: undefined } : { body: RequestBody<Method, Path> });
