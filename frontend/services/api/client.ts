import { type AxiosProgressEvent, create, isAxiosError } from 'axios';
import { isOffline$ } from '../../stores/network';
import { endSession, replaceToken, session$, updateUser } from '../../stores/session';
import { recheckConnectivity } from '../connectivity';
import { getDevice } from '../device';
import { ApiError } from './errors';
import type { paths } from './schema.gen';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type PathWith<M extends Method> = { [P in keyof paths]: paths[P][M] extends undefined ? never : P }[keyof paths];
type JsonOf<Message> = Message extends { content: { 'application/json': infer Body } } ? Body : undefined;
type ResponseOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;
type BodyOf<Operation> = Operation extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : unknown;
type ParametersOf<Operation> = Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type TransportOptions = {
  idempotencyKey?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  onUploadProgress?: (event: AxiosProgressEvent) => void;
};
type UntypedOptions = TransportOptions & { path?: Record<string, string>; query?: object; body?: unknown };
type OptionsOf<Operation> = ParametersOf<Operation> & BodyOf<Operation> & TransportOptions;

type TypedRequest<M extends Method> = <P extends PathWith<M>>(
  path: P,
  ...options: object extends OptionsOf<paths[P][M]> ? [OptionsOf<paths[P][M]>?] : [OptionsOf<paths[P][M]>]
) => Promise<ResponseOf<paths[P][M]>>;

const DEFAULT_TIMEOUT_MS = 20_000;

export const httpClient = create();

async function sendRequest(method: Method, pathTemplate: string, options: UntypedOptions = {}): Promise<unknown> {
  if (method !== 'get' && isOffline$.peek()) throw new ApiError(0, 'offline');
  const token = session$.token.peek();
  const isSameSession = (): boolean => token !== null && token === session$.token.peek();
  try {
    const response = await httpClient.request({
      method,
      baseURL: getDevice().apiUrl,
      url: pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(options.path?.[name] ?? '')),
      params: options.query,
      paramsSerializer: { indexes: null },
      data: options.body,
      headers: { Authorization: token ? `Bearer ${token}` : undefined, 'Idempotency-Key': options.idempotencyKey },
      signal: options.signal,
      timeout: options.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      onUploadProgress: options.onUploadProgress,
    });
    const renewedToken: unknown = response.headers['x-session-token'];
    if (typeof renewedToken === 'string' && isSameSession()) await replaceToken(renewedToken);
    return response.data;
  } catch (error) {
    if (!isAxiosError<{ code?: string } | null>(error)) throw error;
    if (!error.response) {
      if (!options.signal?.aborted) recheckConnectivity();
      throw new ApiError(0, 'network');
    }
    const apiError = new ApiError(error.response.status, error.response.data?.code ?? 'unknown', error.response.data);
    if (isSameSession()) await applyAccountError(apiError);
    throw apiError;
  }
}

async function applyAccountError(error: ApiError): Promise<void> {
  const user = session$.user.peek();
  if (error.status === 401) await endSession('expired');
  if (error.code === 'suspended' && user) await updateUser({ ...user, status: 'suspended' });
}

function createTypedRequest<M extends Method>(method: M): TypedRequest<M> {
  return ((path: string, options?: UntypedOptions) => sendRequest(method, path, options)) as TypedRequest<M>;
}

/** The API, typed from its contract: `api.get('/professors/{id}', { path: { id } })`. Failures are ApiError. */
export const api = {
  get: createTypedRequest('get'),
  post: createTypedRequest('post'),
  put: createTypedRequest('put'),
  patch: createTypedRequest('patch'),
  delete: createTypedRequest('delete'),
};
