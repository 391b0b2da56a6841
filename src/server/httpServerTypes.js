/**
 * The `HttpServer` interface, implemented in Kotlin, in Swift and, for tests,
 * in Node. It parses requests and moves bytes; JavaScript decides the rest.
 *
 * Each request is answered by one `sendHead`, any number of body calls, and
 * then `finishResponse` or `abortResponse`. Await each call before the next;
 * only `abortResponse` may overlap another. A call rejects once the client has
 * gone. Header names are lowercase in what the server reports.
 *
 * Without asking JavaScript, an implementation answers 400 to a malformed
 * request and 431 to a request head over 16 KB, and holds at most 64
 * connections.
 *
 * @typedef {object} HttpServer
 * @property {(host: string, port: number, idleTimeoutMs: number) => Promise<number>} start
 *   Replaces a running server. Binds `host` only and resolves to the bound port; `port` 0 selects a free one.
 *   A connection that sends no complete request head within `idleTimeoutMs` is closed.
 * @property {() => Promise<void>} stop Closes every connection. Idempotent.
 * @property {(listener: (request: HttpRequest) => void) => () => void} subscribeToRequests
 * @property {(listener: () => void) => () => void} subscribeToFailure The server stopped without a `stop` call.
 * @property {(requestId: number, status: number, headers: Record<string, string>) => Promise<void>} sendHead
 *   Without `Content-Length`, the body ends by closing the connection.
 * @property {(requestId: number, text: string) => Promise<void>} sendText As UTF-8.
 * @property {(requestId: number, uri: string, offset: number, length: number) => Promise<void>} sendFile
 *   `uri` is a `file://` or `content://` URI. Rejects when the file holds fewer bytes.
 * @property {(requestId: number, url: string, headers: Record<string, string>) => Promise<RemoteHead>} openRemote
 *   Sends a GET to an HTTP(S) `url`, closing the request's previous remote response. Follows no
 *   redirect, and uses no cookie jar or cache. May be called before `sendHead`.
 * @property {(requestId: number) => Promise<{byteCount: number, isComplete: boolean}>} sendRemoteBody
 *   Streams the open remote response to the client. `isComplete` is false when the origin broke off.
 * @property {(requestId: number) => Promise<void>} finishResponse Never rejects.
 * @property {(requestId: number) => Promise<void>} abortResponse Closes the connection. Never rejects.
 *
 * @typedef {{requestId: number, method: string, path: string, headers: Record<string, string>}} HttpRequest
 *   `path` is the request target as sent, with its query.
 *
 * @typedef {{status: number, headers: Record<string, string>}} RemoteHead Repeated headers are joined with ', '.
 */

export {};
