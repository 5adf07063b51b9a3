FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp && npm install --global --prefix /opt/watchpost /tmp/watchpost-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/watchpost /opt/watchpost
RUN mkdir /data && chown node /data
ENV PATH=/opt/watchpost/bin:$PATH WATCHPOST_HOST=0.0.0.0 WATCHPOST_DATA_DIR=/data
USER node
VOLUME /data
EXPOSE 4400
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4400/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["watchpost"]
CMD ["serve"]
