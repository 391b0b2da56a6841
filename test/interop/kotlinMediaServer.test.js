import {describeHttpServerContract} from '../support/server/httpServerContract.js';
import {startKotlinHttpServer} from '../support/server/kotlinHttpServer.js';

describe('the Kotlin HTTP server', () => {
  let kotlinServer;

  beforeAll(async () => {
    kotlinServer = await startKotlinHttpServer();
  });
  afterAll(() => kotlinServer.close());

  describeHttpServerContract(() => kotlinServer.httpServer);
});
