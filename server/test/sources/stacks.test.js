import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stored } from './support.js';

const describeFrame = (frame) =>
  [frame.inApp ? 'app' : 'lib', frame.function, frame.file, frame.line].filter(Boolean).join(' ');

const read = (stack) =>
  stored({ message: 'a', stack }).exceptions.flatMap(({ type, value, frames }) => [
    [type, value].filter(Boolean).join(' = '),
    ...frames.map(describeFrame),
  ]);

const STACKS = {
  Node: [
    `TypeError: no total
    at Cart.total (C:\\Program Files (x86)\\shop\\cart.js:2:21)
    at async /srv/main.js:9:1
    at Module._load (node:internal/modules/cjs/loader:1104:12) {
  [cause]: Error: refused
      at Array.map (<anonymous>)`,
    'TypeError = no total',
    'app Cart.total C:\\Program Files (x86)\\shop\\cart.js 2',
    'app /srv/main.js 9',
    'lib Module._load node:internal/modules/cjs/loader 1104',
    'Error = refused',
    'lib Array.map <anonymous>',
  ],
  'Firefox and Safari': [
    'total@https://a.example/app.js:2:21\nmap@[native code]\n@https://a.example/app.js:9:1',
    '',
    'app total https://a.example/app.js 2',
    'lib map [native code]',
    'app https://a.example/app.js 9',
  ],
  Python: [
    `Traceback (most recent call last):
  File "/srv/price.py", line 3, in unit
    return a / b
           ~~^~~
ZeroDivisionError: division by zero

The above exception was the direct cause of the following exception:

Traceback (most recent call last):
  File "/venv/site-packages/flask/app.py", line 80, in run
  File "/srv/bill.py", line 7, in invoice
    raise ValueError("no price") from error
ValueError: no price`,
    'ValueError = no price',
    'app invoice /srv/bill.py 7',
    'lib run /venv/site-packages/flask/app.py 80',
    'ZeroDivisionError = division by zero',
    'app unit /srv/price.py 3',
  ],
  Java: [
    `Exception in thread "main" java.lang.IllegalStateException: closed
\tat com.shop.Cart.total(Cart.java:12) ~[shop.jar:1.0]
\tat java.base/java.lang.Thread.run(Native Method)
Caused by: java.io.IOException
\tat com.shop.Db.read(Db.kt:4)
\t... 2 more`,
    'java.lang.IllegalStateException = closed',
    'app com.shop.Cart.total Cart.java 12',
    'lib java.lang.Thread.run',
    'java.io.IOException',
    'app com.shop.Db.read Db.kt 4',
  ],
  '.NET': [
    `System.Exception: closed
   at Shop.Cart.Total(Int32 id) in C:\\src\\Cart.cs:line 12
   at System.Threading.Tasks.Task.Run(Action action)`,
    'System.Exception = closed',
    'app Shop.Cart.Total C:\\src\\Cart.cs 12',
    'lib System.Threading.Tasks.Task.Run',
  ],
  Go: [
    `panic: index out of range

goroutine 1 [running]:
main.(*Cart).Total(0xc000010000)
\t/srv/cart.go:12 +0x1d
net/http.serve()
\t/usr/local/go/src/net/http/server.go:2039`,
    'panic = index out of range',
    'app main.(*Cart).Total /srv/cart.go 12',
    'lib net/http.serve /usr/local/go/src/net/http/server.go 2039',
  ],
  Ruby: [
    "app/cart.rb:12:in 'Cart#total': nil (TypeError)\n\tfrom /gems/rack/a.rb:3:in `call'",
    '',
    'app Cart#total app/cart.rb 12',
    'lib call /gems/rack/a.rb 3',
  ],
  PHP: [
    '#0 /srv/Cart.php(12): Shop\\Cart->total(3)\n#1 /srv/vendor/a.php(3): run()\n#2 {main}',
    '',
    'app Shop\\Cart->total /srv/Cart.php 12',
    'lib run /srv/vendor/a.php 3',
  ],
  Rust: [
    '   0: core::panicking::panic\n      at /rustc/a/panicking.rs:1:5\n   1: shop::total\n      at ./src/cart.rs:12:9',
    '',
    'lib core::panicking::panic /rustc/a/panicking.rs 1',
    'app shop::total ./src/cart.rs 12',
  ],
  Dart: [
    '#0      Cart.total (package:shop/cart.dart:12:5)\n#1      _run (dart:async/zone.dart:3:1)',
    '',
    'app Cart.total package:shop/cart.dart 12',
    'lib _run dart:async/zone.dart 3',
  ],
};

for (const [language, [stack, ...expected]] of Object.entries(STACKS)) {
  test(`a stack from ${language} is read as frames, with either line ending`, () => {
    assert.deepEqual(read(stack), expected);
    assert.deepEqual(read(stack.replaceAll('\n', '\r\n')), expected);
  });
}

test('a stack in no known form stays text', () => {
  const stack = 'something went wrong\nat the warehouse';
  const event = stored({ message: 'a', stack });
  assert.deepEqual([event.stack, event.exceptions], [stack, []]);
});
