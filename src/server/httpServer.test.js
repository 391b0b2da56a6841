import {createNodeHttpServer} from '../../test/support/nodeHttpServer.js';
import {describeHttpServerContract} from '../../test/support/server/httpServerContract.js';

describe('the Node HTTP server', () => {
  describeHttpServerContract(createNodeHttpServer);
});
