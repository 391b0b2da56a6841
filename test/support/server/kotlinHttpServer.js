import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {createRemoteHttpServer} from '../../../dev/preview/createRemoteHttpServer.js';
import {compileKotlin} from '../kotlin.js';

export const KOTLIN_HEAP_MB = 64;

const CORE_DIRECTORY =
  'modules/media-server/android/src/main/java/app/beamlet/mediaserver/core';

function encodeCall({callId, name, args}) {
  const fields = args.flatMap(arg =>
    typeof arg === 'object' ? Object.entries(arg).flat() : [arg],
  );
  return [callId, name, ...fields].map(encodeURIComponent).join(' ');
}

/**
 * Runs the Android module's server core on the JVM, in a 64 MB heap.
 *
 * @returns {Promise<{httpServer: import('../../../src/server/httpServerTypes.js').HttpServer, close: () => Promise<void>}>}
 */
export async function startKotlinHttpServer() {
  const jarPath = await compileKotlin([
    ...readdirSync(CORE_DIRECTORY).map(name => path.join(CORE_DIRECTORY, name)),
    'test/support/server/StdioBridge.kt',
  ]);
  const javaArguments = [
    `-Xmx${KOTLIN_HEAP_MB}m`,
    '-XX:+ExitOnOutOfMemoryError',
    // Unlike Android's, the JDK's HTTP client drops an Origin header by default.
    '-Dsun.net.http.allowRestrictedHeaders=true',
    ...['-cp', jarPath, 'app.beamlet.mediaserver.test.StdioBridgeKt'],
  ];
  const jvm = spawn('java', javaArguments, {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(jvm, 'exit');
  const {httpServer, handleMessage} = createRemoteHttpServer(call => {
    if (jvm.stdin.writable) {
      jvm.stdin.write(`${encodeCall(call)}\n`);
    }
  });
  createInterface({input: jvm.stdout}).on('line', handleMessage);

  return {
    httpServer,
    async close() {
      jvm.stdin.end();
      await exited;
    },
  };
}
