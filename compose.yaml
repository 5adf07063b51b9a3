# Watchpost on PostgreSQL, with an ntfy server for locked phones. See docs/server.md.
services:
  watchpost:
    build: .
    restart: unless-stopped
    ports: ['127.0.0.1:4400:4400']
    environment:
      WATCHPOST_PUBLIC_URL: ${WATCHPOST_PUBLIC_URL:-http://127.0.0.1:4400}
      WATCHPOST_DATABASE_URL: postgres://watchpost@postgres/watchpost
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
      WATCHPOST_GOOGLE_CLIENT_IDS: ${WATCHPOST_GOOGLE_CLIENT_IDS:-}
      WATCHPOST_TRUST_PROXY: ${WATCHPOST_TRUST_PROXY:-}
      WATCHPOST_NTFY_URL: ${WATCHPOST_NTFY_URL:-}
      WATCHPOST_OUTBOUND_ALLOW: ntfy
    depends_on:
      postgres: { condition: service_healthy }

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: watchpost
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD}
    volumes: ['postgres:/var/lib/postgresql/data']
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'watchpost']
      interval: 3s
      retries: 20

  ntfy:
    image: binwiederhier/ntfy
    restart: unless-stopped
    command: serve
    ports: ['127.0.0.1:2586:80']
    environment:
      NTFY_CACHE_FILE: /var/lib/ntfy/cache.db
    volumes: ['ntfy:/var/lib/ntfy']

volumes:
  postgres:
  ntfy:
