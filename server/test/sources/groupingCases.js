// Messages in the wording of real runtimes, libraries and servers. All are model-labelled.
// In each row of ONE_PROBLEM every message is one problem. In SEVERAL_PROBLEMS each is its own.
// `«a|b»` stands for one message with a and another with b.

export const ONE_PROBLEM = String.raw`
No tenant named '«north|south|O'Brien and sons»'
No tenant named «north|south»
invalid literal for int() with base 10: '«abc|none||12.5»'
Unexpected token «'<', "<html><hea"...|'B', "Bad Gateway"|'I', "Internal S"...|'N', "Not Found"» is not valid JSON
Unexpected token «<|B|u» in JSON at position 0
ENOENT: no such file or directory, open '/srv/in/«xkq/a|mwn/holiday».png'
GET https://api.example.test/products/«blue-kettle|garden-hose|a?b=c&d=e» failed
GET https://«north|south».example.com/ failed
sync failed: «user='ana' plan='basic'|user='tom' plan='gold'|user=eve plan=|user="a b" plan=3»
lost connection to «api-7d9f8b6c5-xkzqw|api-7d9f8b6c5-bnmrt|worker-xkzqw|db.internal|10.0.0.1|cache.example.org:6379»
order «1841|ord_NffrFeUfNVHib|ord_9s6XKzkNRiz8i3|ORD-2027-114|deadbeefcafe|01ARZ3NDEKTSV4RRFFQ69G5FAV|xKqPzLmWvRtYbN|#77» not found
sent «403 bytes in 2 ms|1190 bytes (1.16 KB) in 1.5 s|0 bytes in <1 sec|1 byte in 00:02»
retry of blocks «12 97|12 97 311 4|5|blk_-12 blk_7|1, 2 and 3|[4, 5]»
«t|n|e2|$».map is not a function
«t|Xe» is not a function
undefined is not an object (evaluating '«t|n».user.name')
Cannot access '«e|Rt»' before initialization
«Café|Cafe${'\u0301'}» down
received «403|512» bytes from peer
query returned «404|500» rows
«404|500|12» items could not be imported
Invalid zip code «90210|10001»
Unknown promo code «SAVE100|FALL2027»
Payment failed: «ORD-1234|ORD-9876»
«1 item|3 items» left in the cart
Timeout of «5000ms|30s|2.5 minutes» exceeded
disk «91%|97.5 %» full on «/dev/sda1|/var/lib/docker|C:\Data»
balance «-3|12|$4.50|€1,200.00» is below the limit
since «Wed, 10 Mar 2027 9:00 AM|Friday, 1 January 2027 11:30 PM|Sun Jul  3 10:05:25 UTC 2005|2027-03-10T10:00:00Z»
KeyError: '«12345|user_991|ann@example.com»'
FileNotFoundError: [Errno 2] No such file or directory: '«data/a.csv|notes»'
could not convert string to float: '«n/a|twelve»'
java.lang.NumberFormatException: For input string: "«abc|null|1,5»"
Index «5|12» out of bounds for length «3|9»
strconv.Atoi: parsing "«x|hello there»": invalid syntax
open «/etc/app/a.yaml|./conf/b.yaml|conf/c.yaml»: permission denied
runtime error: index out of range [«5|12»] with length 3
read tcp 10.0.0.1:«51234|40112»->10.0.0.9:443: read: connection reset by peer
Couldn't find User with 'id'=«12|977»
undefined method 'total' for #<Order id: «1, name: "a"|2, name: "b"»>
Allowed memory size of «134217728|268435456» bytes exhausted (tried to allocate 20480 bytes)
Could not find file 'C:\Users\«ann\a.txt|bob\My Documents\b.txt»'.
ERROR 1062 (23000): Duplicate entry '«ann|bob-2»' for key 'users.email'
duplicate key value violates unique constraint "users_email_key" DETAIL: Key (email)=(«a|b») already exists.
invalid input syntax for type uuid: "«abc|undefined»"
E11000 duplicate key error collection: shop.users index: email_1 dup key: { email: "«a|b»" }
Deadlock found; process «411|9» waits for ShareLock on transaction «8812|7»
upstream answered {"id":"«a|b»","user":"«ann|bob»","ok":«true|false»}
unknown fields [«a, b|colour, size, weight|»]
Failed password for «root|ann» from 10.1.1.1 port 22 ssh2
Invalid user «admin|oracle|test1» from 10.1.1.1
input_userauth_request: invalid user «admin|pi» [preauth]
session opened for user «root|news» by (uid=0)
authentication failure; logname= uid=0 tty=ssh ruser= rhost=«10.1.1.1|a.example.net|gate»
connection from 10.1.1.1 («|a-b.example.net») at Sun Jul 10 03:55:15 2005
DHCPACK on 10.0.0.4 to «00:11:43:e3:ba:c3|aa:bb:cc:0d:ee:ff» via eth1
Served block blk_«-16089|77» to /10.250.«1.1|19.102»
Task «attempt_1445_0020_m_000001_0|attempt_9_1_r_2_1» is done
Block broadcast_9 stored in memory (estimated size «9.2 KB|384.0 B», free 1.2 MB)
Start proc for «com.example.mail|org.example.camera»
screen is on: «true|false»
could not resize «holiday.png|cv.pdf»
User «ana|Zoë|1841» not found
quota reached (tenant: «north|south|7», plan=a)
disk is slow on host «alpha|web-3|bravo»
session «xkqzwa|4411|qwrtpl» has ended
Job nightly-backup-«2|31» failed
could not read block «blk_-4111111111111111110|blk_4111111111111111110|blk_4111111111111111111»
«api.example.net:443|api.example.net:80|[::1]:443» error: handshake failed
release lock=4, owner=«null|Source{10113}», uid=1
gave up after «1 retry|3 retries»
cannot open «C:\Program Files (x86)\Shop Data\a.txt|D:\b.txt» for writing
refund of «$5.00|12,50 €» failed
Cannot GET «/|/a/b»
Error: «404|500» users were skipped
no route for «/a|/shop/garden-hose?x=1»
`;

export const SEVERAL_PROBLEMS = String.raw`
Request failed with status code «401|503|500»
Container exited with code «137|1|-1»
Command exited with «1|127»
exit status «1|2»
killed by signal «9|11»
[Errno «2|13»] cannot open
write failed: errno=«28|5»
query failed: SQLSTATE[«23505|40001|42P01»]
query failed: «ORA-00001|ORA-00060|P2002|P2025|0x80070005|0x80004005|error #418|error #423|XYZ-1001|XYZ-1002»
«PAY-1001|PAY-1002»: request refused
Minified React error #«418|423»; visit https://react.dev/errors/1 for the full message
ERROR «1045|1213» (HY000): query failed
(«1045|2013», 'query failed')
HTTP «404|502»
HTTP Error «403|429»: refused
«401|503» from upstream
upstream returned «401|503»
upstream responded with «401|503»
GET /api/orders «401|503»
Request failed («401|503»)
Response status code does not indicate success: «401 (Unauthorized)|503 (Service Unavailable)».
call failed status=«401|503» path=/a
call failed {"statusCode":«401|503»,"id":"a"}
call failed {"error":"«card_declined|rate_limited»"}
call failed {"error": {"message": "«Card declined|Rate limit reached»"}}
level=error msg="«cache is cold|queue is full»" id=4
call failed code=«ECONNRESET|EPIPE|7|14»
call failed: "«connection reset by peer|permission denied»"
rpc error: code = «Unavailable|NotFound» desc = no
connect ECONNREFUSED «10.0.0.5:5432|10.0.0.9:6379|10.0.0.5:6379|10.0.0.9:5432|::1:5432»
getaddrinfo ENOTFOUND «db|cache».internal
GET https://api.«stripe|github».com/v1/a failed
Cannot read properties of undefined (reading '«amount|email|address1|address2»')
Cannot find module '«express|pg|./routes/a|./routes/b»'
«cart|user».map is not a function
undefined is not an object (evaluating 't.«user|cart».name')
t.«map|filter» is not a function
'«NoneType|dict»' object has no attribute 'total'
'NoneType' object has no attribute '«total|price»'
No module named '«yaml|requests»'
name '«total|price»' is not defined
KeyError: '«total|price»'
Cannot invoke "«String.length()|java.util.List.size()»" because "name" is null
java.lang.«IllegalStateException|NullPointerException» in worker
undefined method ${'`'}«total|price»' for nil
Undefined array key "«total|price»"
Value cannot be null. (Parameter '«source|key»')
column "«total|price»" does not exist
relation "«users|orders»" does not exist
Unknown column '«total|price»' in 'field list'
violates unique constraint "«users_email_key|orders_pkey»"
Missing environment variable '«DATABASE_URL|REDIS_URL»'
«getUserById|getOrderById|XMLHttpRequest|loadHTMLFromURL» failed
«S3|EC2|GCS2» upload failed
user «login|signup» failed
User «profile|session» not found
Job «nightly-backup-2|send-mails-2» failed
«sha256_verify|md5_check|s3.putObject» failed
"«GET|POST» /a HTTP/1.1" was slow
user lookup failed: connect ECONNREFUSED 10.0.0.«5|9»:5432
«mail|search»: connection refused at client.js:12
«disk full|login refused»
«IPv4|IPv6|SHA256|SHA512|UTF-8|UTF-16» is not supported
Http failure response for https://a.example.com/cart: «401|503» OK
Billing API «401|503»
[«401|503»] during [GET] to [http://billing/a]
Invalid column name '«total|price»'.
Module not found: Can't resolve '«react|vue»'
«read/write|input/output» error
Ошибка «оплаты|входа» 1
`;

/** Each row as its messages. The nth choice of one `«»` goes with the nth of the others. */
export const messagesOf = (table) =>
  table
    .trim()
    .split('\n')
    .map((row) => {
      const choices = [...row.matchAll(/«(.*?)»/g)].map(([, list]) => list.split('|'));
      return choices[0].map((_, nth) =>
        row.replace(/«(.*?)»/g, (_all, list) => list.split('|')[nth]),
      );
    });
