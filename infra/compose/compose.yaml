# One machine: nginx, two servers and PostgreSQL. See docs/deployment.md.
name: ohtli

services:
  database:
    image: postgres:15
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: ohtli
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Add it to .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U ohtli
      interval: 5s

  server:
    build:
      context: ../..
      dockerfile: infra/Dockerfile
    restart: unless-stopped
    init: true
    # A job under way may wait most of a minute for PayPal.
    stop_grace_period: 70s
    deploy:
      replicas: 2
    env_file: ../../.env
    environment:
      DATABASE_URL: postgres://ohtli:${POSTGRES_PASSWORD}@database/ohtli
      PROXY_HOPS: 1
      # nginx and the volume need these, whatever .env says.
      HOST: 0.0.0.0
      PORT: 3000
      MAP_DIR: /srv/maps
    volumes:
      - maps:/srv/maps
    depends_on:
      database:
        condition: service_healthy

  nginx:
    image: nginx:stable
    restart: unless-stopped
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ../nginx/nginx.conf:/etc/nginx/nginx.conf:ro
      - ${TLS_DIR:?Add it to .env}:/etc/nginx/tls:ro
    depends_on:
      server:
        condition: service_started
        # nginx looks the servers' addresses up only as it starts.
        restart: true

volumes:
  database:
  maps:
