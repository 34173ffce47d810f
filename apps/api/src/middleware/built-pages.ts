// Serves what Vite built: each page under its own content security policy, and
// the assets that pages load.
import { resolve } from 'node:path';
import express, { type RequestHandler } from 'express';
import { contentSecurityPolicy } from 'helmet';

type Directives = NonNullable<
  Parameters<typeof contentSecurityPolicy>[0]
>['directives'];

/** Drivers' photos stay on whichever host their back office names. */
export const WITH_DRIVER_PHOTOS = { imgSrc: ["'self'", 'data:', 'https:'] };

/** Everything comes from our own server, but for what `allowed` replaces. */
export const pagePolicy = (allowed?: Directives): RequestHandler =>
  contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: ["'self'", 'data:'],
      formAction: ["'self'"],
      baseUri: ["'none'"],
      objectSrc: ["'none'"],
      frameAncestors: ["'none'"],
      ...allowed,
    },
  });

/** The file is read at each request, so a server starts without a build. */
export const builtPage =
  (folder: string, file: string, headers = {}): RequestHandler =>
  (_request, response) =>
    response.sendFile(file, {
      root: resolve(folder),
      headers: { 'Cache-Control': 'no-cache', ...headers },
    });

/** An asset's name holds a hash of its content, so it is cached for good. */
export const builtAssets = (folder: string): RequestHandler =>
  express.static(resolve(folder, 'assets'), { immutable: true, maxAge: '1y' });
