/**
 * Text that most events hold, which their compression starts from. It makes one a third smaller.
 * Stored events cannot be read without exactly these bytes, so it must never change.
 */
export const COMMON_TEXT = Buffer.from(
  [
    '"device":{"arch":"x64","memory_size":,"processor_count":},"culture":{"locale":"en-US","timezone":"',
    '"app":{"app_start_time":"","app_memory":},"os":{"name":"Linux","kernel_version":"',
    '"Accept":"*/*","Accept-Encoding":"gzip, deflate","Content-Length":"","Host":"","Referer":"',
    '"accept":"text/html","content-type":"application/json","host":"","user-agent":"',
    '{"timestamp":1,"category":"console","level":"log","message":"","data":{"arguments":[""],"logger":"console"}},',
    '{"timestamp":1,"category":"ui.click","message":""},{"timestamp":1,"category":"navigation","data":{"from":"/","to":"/"}},',
    '{"timestamp":1,"category":"fetch","data":{"method":"GET","url":"","status_code":200}},',
    '{"eventId":"","title":"","message":"","severity":"error","environment":"production","release":null,',
    '"timestamp":"","stack":null,"exceptions":[{"type":"Error","value":"","frames":[]}],',
    '"request":{"method":"POST","url":"https://","headers":{"Authorization":"[Filtered]",',
    '"Content-Type":"application/json","User-Agent":"Mozilla/5.0 ("},"query":null,"data":null},',
    '"user":{"id":"","email":"","username":null,"ip":null},"links":[],',
    '"tags":{"server_name":"","transaction":"/","handled":"false","runtime":"","browser":""},',
    '"payload":{"extra":{"sys.argv":[]},"contexts":{"trace":{"trace_id":"","span_id":"","op":"http.server"},',
    '"runtime":{"name":"","version":""}},"sdk":"sentry."},',
    '"breadcrumbs":[{"timestamp":1,"category":"query","message":"SELECT FROM WHERE "},',
    '{"timestamp":1,"category":"","level":"info","message":""},',
    '{"timestamp":1,"category":"http","data":{"url":"https://","http.method":"GET","http.response.status_code":200}}]',
  ].join(''),
);
