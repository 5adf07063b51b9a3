const library = (name, file, lineno) => ({ function: name, filename: file, lineno, in_app: false });

const own = (name, file, lineno, [before, code, after] = []) => ({
  function: name,
  filename: `/srv/shop/src/${file}`,
  lineno,
  colno: 11,
  in_app: true,
  pre_context: before,
  context_line: code,
  post_context: after,
});

/** A Sentry event with all that Alert Detail can show. `n` varies it. */
export const crash = (n) => ({
  level: 'fatal',
  release: n < 4 ? 'shop@2.4.0' : 'shop@2.4.1',
  server_name: `web-${n % 2}`,
  tags: { browser: n % 4 === 0 ? 'Chrome' : 'Safari', region: 'eu-west' },
  user: { id: `customer-${n}` },
  request: {
    method: 'POST',
    url: 'https://shop.example/checkout',
    headers: { 'Content-Type': 'application/json' },
    data: { basket: 3, coupon: 'SPRING' },
  },
  breadcrumbs: [
    { timestamp: Date.now() / 1000 - 2, category: 'ui.click', message: 'button#pay' },
    { timestamp: Date.now() / 1000, category: 'http', level: 'error', data: { status_code: 502 } },
  ],
  exception: {
    values: [
      {
        type: 'SocketError',
        value: 'connection reset by peer',
        stacktrace: { frames: [own('openGateway', 'payments/gateway.js', 18)] },
      },
      {
        type: 'PaymentError',
        value: 'Card could not be charged',
        stacktrace: {
          frames: [
            library('Layer.handle', 'node_modules/express/lib/router/layer.js', 95),
            own('checkout', 'routes/checkout.js', 27),
            library('retry', 'node_modules/p-retry/index.js', 57),
            own('chargeCard', 'payments/charge.js', 42, [
              ['  const reply = await gateway.send(order);', '  if (!reply.ok) {'],
              "    throw new PaymentError('Card could not be charged', { cause: reply.error });",
              ['  }', '  return reply.receipt;'],
            ]),
          ],
        },
      },
    ],
  },
});
