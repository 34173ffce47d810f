# The server, with its public pages and the console. From the project's root:
#   docker build -f infra/Dockerfile -t ohtli .

# The full image, since the routing engine needs libraries that the slim one lacks.
FROM node:22-bookworm AS build
WORKDIR /srv/ohtli
COPY . .
RUN npm ci -w @ohtli/api -w @ohtli/web -w @ohtli/admin
RUN npm run build
RUN rm -r node_modules && npm ci --omit=dev -w @ohtli/api
RUN mkdir .maps

FROM node:22-bookworm
ENV NODE_ENV=production HOST=0.0.0.0 MAP_DIR=/srv/maps
WORKDIR /srv/ohtli
COPY --from=build /srv/ohtli .
COPY --from=build --chown=node:node /srv/ohtli/.maps /srv/maps
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s CMD ["curl", "-fsS", "http://127.0.0.1:3000/health"]
CMD ["node", "--enable-source-maps", "apps/api/dist/index.js"]
