import type { Request, Response } from 'express';
import type { z } from 'zod';
import { authenticateRequest, type ProtectedAccess } from '../middleware/authenticateRequest.js';
import { parseMultipartBody, type MultipartLimits } from '../middleware/parseMultipartBody.js';
import { parseInput } from '../schemas/parseInput.js';
import { downloadSchema, noContentSchema } from '../schemas/responses.js';
import type { AuthSession } from '../services/auth/sessions.js';
import type { ServiceContext } from '../services/ServiceContext.js';

type RouteAccess = 'public' | ProtectedAccess;

/** What the OpenAPI document states about a route. */
export interface RouteContract {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** The name of the generated client function. */
  operationId: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Makes `body` multipart/form-data instead of JSON. */
  multipart?: MultipartLimits;
  status?: 200 | 201;
  response: z.ZodType;
}

export interface Route extends RouteContract {
  handleRequest(context: ServiceContext, request: Request, response: Response): Promise<void>;
}

interface HandlerInput<Access, Params, Query, Body> {
  context: ServiceContext;
  session: Access extends 'public' ? undefined : AuthSession;
  params: Params;
  query: Query;
  body: Body;
  ipAddress: string;
  /** For cookies; the body is the handler's return value. */
  response: Response;
}

interface RouteDefinition<
  Access extends RouteAccess,
  Params,
  Query,
  Body,
  Result,
> extends RouteContract {
  access: Access;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  response: z.ZodType<Result>;
  handler(input: HandlerInput<Access, Params, Query, Body>): NoInfer<Result | Promise<Result>>;
}

function sendResult(contract: RouteContract, response: Response, result: unknown): void {
  if (contract.response === noContentSchema) {
    response.status(204).end();
  } else if (contract.response === downloadSchema) {
    const { content, contentType, fileName, cacheControl } = downloadSchema.parse(result);
    if (fileName) response.attachment(fileName);
    if (cacheControl) response.set('Cache-Control', cacheControl);
    response.type(contentType).send(content);
  } else {
    // Parsing drops every property that the response schema does not list.
    response.status(contract.status ?? 200).json(contract.response.parse(result));
  }
}

/** Authenticates, validates, runs the handler and filters its result, in this order. */
export function defineRoute<Access extends RouteAccess, Params, Query, Body, Result>(
  definition: RouteDefinition<Access, Params, Query, Body, Result>,
): Route {
  const contract: RouteContract = definition;
  const { access, multipart, params, query, body } = contract;

  async function handleRequest(
    context: ServiceContext,
    request: Request,
    response: Response,
  ): Promise<void> {
    const session =
      access === 'public' ? undefined : await authenticateRequest(context, request.headers, access);
    const rawBody: unknown = multipart
      ? await parseMultipartBody(request, response, multipart)
      : (request.body ?? {});
    const input = {
      context,
      session,
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, rawBody),
      ipAddress: String(request.ip),
      response,
    } as HandlerInput<Access, Params, Query, Body>;
    sendResult(contract, response, await definition.handler(input));
  }

  return { ...contract, handleRequest };
}
