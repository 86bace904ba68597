import type { Done, User } from '@notebook/domain/api/account';

declare module 'fastify' {
  interface FastifyContextConfig {
    public?: boolean;
    /** The path says where someone is looking, so the log gets only the route's pattern. */
    hidesPath?: boolean;
  }

  /** Set on every route but the public ones. */
  interface FastifyRequest {
    user: User;
    signInId: string;
  }
}

/** Every route needs a sign-in unless it takes these options. */
export const publicRoute = { config: { public: true } };

export type FarmRoute = { Params: { farmId: string } };

export const done: Done = { done: true };
