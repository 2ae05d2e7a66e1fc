import axios, { type AxiosError } from 'axios';

import { createClient } from './generated/client';
import * as sdk from './generated/sdk.gen';
import type { ErrorResponse } from './generated/types.gen';
import type { Api, UnauthorizedListener } from '../services/api';
import { ApiError, ERROR_MESSAGES } from '../services/apiErrors';

const REQUEST_TIMEOUT_MS = 30_000;
/** A self-hosted model, or a three-minute recording, can take minutes. */
const AI_TIMEOUT_MS = 150_000;
const BEARER_PREFIX = 'Bearer ';

type HttpError = AxiosError<Partial<ErrorResponse> | null>;

/** An answer without the server's error body came from a proxy or a captive portal. */
function toApiError({ response, message }: HttpError): ApiError {
  const body = response?.data;
  if (!body?.code) return new ApiError('unreachable', message);
  return new ApiError(body.code in ERROR_MESSAGES ? body.code : 'internal_error', body.message);
}

async function readBody<Body>(response: Promise<{ data: Body }>): Promise<Body> {
  return (await response).data;
}

export function createHttpApi(baseUrl: string): Api {
  let token: string | null = null;
  let unauthorizedListener: UnauthorizedListener | undefined;

  const instance = axios.create({
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { silentJSONParsing: false },
  });
  instance.interceptors.request.use((request) => {
    // `false` keeps a header that the request has set itself.
    if (token) request.headers.setAuthorization(BEARER_PREFIX + token, false);
    return request;
  });
  instance.interceptors.response.use(undefined, (httpError: HttpError) => {
    const error = toApiError(httpError);
    const authorization = httpError.config?.headers.Authorization;
    const isRefusal = error.code === 'invalid_token' || error.code === 'account_deleted';
    if (isRefusal && typeof authorization === 'string') {
      unauthorizedListener?.(error, authorization.slice(BEARER_PREFIX.length));
    }
    throw error;
  });
  const client = createClient({ axios: instance, baseURL: baseUrl, throwOnError: true });
  const aiOptions = { client, timeout: AI_TIMEOUT_MS };

  return {
    setToken: (nextToken) => {
      token = nextToken;
    },
    setUnauthorizedListener: (listener) => {
      unauthorizedListener = listener;
    },

    createAnonymousAccount: (body) => readBody(sdk.createAnonymousAccount({ client, body })),
    requestLink: (body) => readBody(sdk.requestLink({ client, body })),
    confirmLink: (body) => readBody(sdk.confirmLink({ client, body })),
    signIn: (body) => readBody(sdk.signIn({ client, body })),
    refreshToken: () => readBody(sdk.refreshToken({ client })),
    requestPasswordReset: (body) => readBody(sdk.requestPasswordReset({ client, body })),
    confirmPasswordReset: (body) => readBody(sdk.confirmPasswordReset({ client, body })),
    deleteAccount: () => readBody(sdk.deleteAccount({ client })),
    deleteAnonymousAccount: (anonymousToken) => {
      const headers = { Authorization: BEARER_PREFIX + anonymousToken };
      return readBody(sdk.deleteAnonymousAccount({ client, headers }));
    },

    pushRecords: (body) => readBody(sdk.pushRecords({ client, body })),
    pullRecords: (cursor) =>
      readBody(sdk.pullRecords({ client, query: { since: cursor ?? undefined } })),

    sortCapture: (body) => readBody(sdk.sortCapture({ ...aiOptions, body })),
    suggestSteps: (body) => readBody(sdk.suggestSteps({ ...aiOptions, body })),
    createPlan: (body) => readBody(sdk.createPlan({ ...aiOptions, body })),
    transcribeAudio: (upload) => {
      // React Native's FormData takes a file description where the web's takes a Blob. The
      // generated serializer would turn that description into a string.
      const audio = upload as Blob;
      const form = new FormData();
      form.append('audio', audio);
      return readBody(
        sdk.transcribeAudio({ ...aiOptions, body: { audio }, bodySerializer: () => form }),
      );
    },
  };
}
