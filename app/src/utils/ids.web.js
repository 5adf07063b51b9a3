// Browsers offer crypto.randomUUID only over HTTPS, and a server on a private network may have none.
export { v4 as newId } from 'uuid';
