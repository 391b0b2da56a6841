// An in-memory `expo-file-system` with the members that the adapter calls.

export const bytesByUri = new Map();

export const Paths = {document: null};

class Entry {
  constructor(...segments) {
    this.uri = segments.map(segment => segment.uri ?? segment).join('/');
    this.name = this.uri.split('/').pop();
  }
}

export class File extends Entry {
  get exists() {
    return bytesByUri.has(this.uri);
  }

  get size() {
    return bytesByUri.get(this.uri).length;
  }

  async bytes() {
    return bytesByUri.get(this.uri);
  }

  async copy(destination) {
    // A failed copy leaves the destination that it had created.
    bytesByUri.set(destination.uri, new Uint8Array());
    if (!this.exists) {
      throw new Error(`Cannot read ${this.uri}`);
    }
    bytesByUri.set(destination.uri, bytesByUri.get(this.uri));
  }

  delete() {
    if (!bytesByUri.delete(this.uri)) {
      throw new Error(`${this.uri} does not exist`);
    }
  }
}

export class Directory extends Entry {
  exists = true;

  create() {}

  list() {
    return [...bytesByUri.keys()]
      .filter(uri => uri.startsWith(`${this.uri}/`))
      .map(uri => new File(uri));
  }
}

/** Moves the document directory and its files, as an iOS update does. */
export function moveDocumentDirectory(directoryUri) {
  for (const [uri, bytes] of [...bytesByUri]) {
    bytesByUri.delete(uri);
    bytesByUri.set(uri.replace(Paths.document, directoryUri), bytes);
  }
  Paths.document = directoryUri;
}
