import { createHash } from 'node:crypto';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { addAppLinkRoutes } from '../platform/http/app-links';
import type { Runtime } from '../runtime';
import { addDeletionRoutes } from './deletion';
import { addEventRoutes } from './event';
import { addLandingRoute } from './landing';
import { sendNotFoundPage } from './not-found';
import { addPrivacyRoute } from './privacy';
import { STYLESHEET } from './stylesheet';

/** A Fastify plugin. Its encapsulation keeps form parsing away from the GraphQL route. */
export async function registerPages(http: FastifyInstance, { runtime }: { runtime: Runtime }): Promise<void> {
  await http.register(formbody);
  await http.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${createHash('sha256').update(STYLESHEET).digest('base64')}'`],
        imgSrc: ["'self'"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  addLandingRoute(http, runtime);
  http.setNotFoundHandler(sendNotFoundPage);
  addPrivacyRoute(http);
  addDeletionRoutes(http, runtime);
  addEventRoutes(http, runtime);
  addAppLinkRoutes(http, runtime.config.appLinks);
}
