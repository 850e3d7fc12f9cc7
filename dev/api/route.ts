import type {ErrorCode, paths} from '../../src/shared/api';
import type {ApiAccount, ApiState} from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** Every operation of the contract, such as `GET /guilds/{guildId}`. */
export type RouteName = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends object
      ? `${Uppercase<M>} ${Path}`
      : never;
  }[Method];
}[keyof paths];

type Operation<Name extends RouteName> =
  Name extends `${infer M} ${infer Path extends keyof paths}`
    ? paths[Path][Lowercase<M> & Method]
    : never;

type Body<Message> = Message extends {content: {'application/json': infer Json}}
  ? Json
  : Message extends {content: object}
    ? Blob
    : void;

type RequestBody<Name extends RouteName> =
  Operation<Name> extends {requestBody?: infer Message}
    ? Body<NonNullable<Message>>
    : never;

export type ResponseBody<Name extends RouteName> =
  Operation<Name> extends {responses: infer Responses}
    ? Body<Responses[Exclude<keyof Responses, 'default'>]>
    : never;

type Parameters<Name extends RouteName, Location extends 'path' | 'query'> =
  Operation<Name> extends {parameters: {[L in Location]?: infer Values}}
    ? NonNullable<Values>
    : never;

/** Numbers and booleans in a query string arrive as text. */
type AsText<Values> = {
  [Key in keyof Values]: NonNullable<Values[Key]> extends string
    ? Values[Key]
    : string;
};

export interface RouteRequest<Name extends RouteName> {
  state: ApiState;
  /** The caller. Reading it without a valid access token refuses with 401. */
  readonly account: ApiAccount;
  path: Parameters<Name, 'path'>;
  query: AsText<Parameters<Name, 'query'>>;
  body: RequestBody<Name>;
}

export type Routes = {
  [Name in RouteName]?: (request: RouteRequest<Name>) => ResponseBody<Name>;
};

/** Thrown by a route to answer with an error body. */
export class Refusal extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(`in-memory API refused with code=${code}`);
    this.code = code;
  }
}
