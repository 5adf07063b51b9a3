import { UNIT } from './values.js';

// What looks like a value and yet tells one problem from another. Each rule's first group is kept.

const rule = (source, flags = 'gi') => new RegExp(source, flags);

const BETWEEN = String.raw`(?: is| was| of)?[ :=#(["'>-]{0,5}?`;
// "Error 5 of 9" and "returned 403 bytes" count something.
const ENDS = String.raw`(?![\w%]|[.,:/-]\d| ?(?:${UNIT})\b| (?:of|rows?|items?|records?|results?|users|files|times)\b)`;
const NUMBER = String.raw`(?:-?\d{1,6}|-2\d{9}|[23]\d{9}|0x[\da-f]{1,8})${ENDS}`;
const VENDORS_CODE = String.raw`[A-Z]{1,8}-?\d{3,6}[A-Z]?(?![\w-])`;

const CODES_THAT_ARE_VALUES =
  'zip|post|postal|area|country|promo|coupon|discount|voucher|invite|referral|product|item|bar|tracking|verification|confirmation|security|sms|otp|pin|access|auth|reset|hash';
const PREFIXES_OF_IDS = 'ORD|ORDER|INV|SKU|TX|TXN|REF|REQ|JOB|USR|CUST?|ID|PO';

export const CODES = {
  'a code that is called one': rule(
    String.raw`(?:\b(?:err(?:or)?|exit|status|return|result|response|reason|http)[ _-]?(?:code|status|num(?:ber)?|no)|\b(?<!\b(?:${CODES_THAT_ARE_VALUES})[ -])code|\b(?:status|signal|hresult|winerror|rc|exit(?: value)?|exited(?: with)?))${BETWEEN}(${NUMBER})`,
  ),
  'a numbered error': rule(String.raw`(?:\berr(?:or)?(?: #?|[=(#]| = )|^Msg )(${NUMBER})`),
  'an HTTP status that is not called one': rule(
    String.raw`(?:\b(?:HTTP(?:/[\d.]{1,3})?|response|respon(?:ded|ds)|returned|replied|answered|said|API|got|received|failed|rejected|occurred)(?: with)?(?: an?)?|error|exception|\b(?:GET|POST|PUT|PATCH|DELETE|response (?:for|from)) \S{1,300})[ :=(["'>→-]{1,4}([45]\d\d)${ENDS}`,
  ),
  'an HTTP status that comes first': rule(
    String.raw`(?:^\[?|\b(?<![\w\]]:|port )(?=\d{3} (?:error|response|status|from)\b))([45]\d\d)${ENDS}(?! [a-z]+(?<!statu)s\b)`,
  ),
  'an SQL state': rule(String.raw`\bsql ?state${BETWEEN}([\dA-Z]{5})\b`),
  'the number that a Python driver puts first': rule(String.raw`(?:^|[:)] )\((\d{3,5}), ["']`),
  'a Windows result': rule(
    String.raw`(?<!(?:at|address|addr)[ :=]{1,3})\b(0x(?:8[\da]0|801|887|c00|e04)[\da-f]{5})\b`,
  ),
  "a well-known vendor's code": rule(
    String.raw`\b((?:(?:ORA|PLS|TNS|RMAN|DPI|DPY|NJS)-|SQL|CS|TS|MSB|NG|HHH|IDX|AADSTS)\d{3,7}[A-Z]?|P[1-6]0\d\d|E11000)\b`,
    'g',
  ),
  "any other vendor's code, where a code belongs": rule(
    String.raw`(?:(?:[Ee]rror|ERROR|[Ee]xception|\b(?<!(?:${CODES_THAT_ARE_VALUES})[ _-])[Cc]ode|[Ff]ailed(?: with)?)[ :=(["']{1,4}|^\[?(?=[\w-]{4,16}[:\]]))(?!(?:${PREFIXES_OF_IDS})[\d-])(${VENDORS_CODE})`,
    'g',
  ),
};

const NAME = String.raw`[A-Za-z_$@.#:¤][\w$@.#:/\\<>[\](), -]{0,150}`;
const OPENS = '["\'`‘“]';
const CLOSES = '["\'`’”]';
const THINGS_IN_CODE =
  'reading|setting|evaluating|invoke|access|property|attribute|module|package|import name|can.t resolve|(?:column|object) name|column|field|method|function|class|table|relation|constraint|index|variable|argument|parameter|param|symbol|type|bean|bean with name|constant|member|namespace|assembly|service|option|setting|directive|operation|for key|array key|KeyError';
const SAID_OF_NAMES =
  'object|is not defined|is not a function|is required|is null|is undefined|must be|has no|does not contain';

export const NAMES = {
  'a name that is introduced as one': rule(
    String.raw`\b(?<!(?:content|mime|media|file)[ -])(?:${THINGS_IN_CODE})(?: named| called)?:? ${OPENS}(${NAME})${CLOSES}`,
  ),
  'a name that is spoken of as one': rule(
    String.raw`${OPENS}(${NAME})${CLOSES} (?:${SAID_OF_NAMES})\b`,
  ),
  'the name of an error or a setting': rule(
    String.raw`[="'\x60]([\w.]{1,100}(?:Error|Exception)|[A-Z]{2,20}(?:_[A-Z]{2,20}){1,6}|E(?:CONN|NO|ACCES|PERM|PIPE|TIMEDOUT|EXIST)[A-Z]{0,9})(?![\w.@-])`,
    'g',
  ),
};
