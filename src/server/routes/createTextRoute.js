/**
 * @param {{fileName: string, text: string, contentType: string}} document
 * @returns {import('../createMediaServer.js').Route}
 */
export function createTextRoute({fileName, text, contentType}) {
  return {
    fileName,
    serve: exchange => exchange.sendDocument(text, contentType),
  };
}
