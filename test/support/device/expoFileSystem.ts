// After FileSystemFile.kt and FileSystemPath.kt in expo-file-system.
import * as fs from 'node:fs';
import { basename, dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { handset } from './handset';

/** What other apps' content providers serve, by URI. */
export const providedContent = new Map();

class Entry {
  constructor(base, ...names) {
    this.uri = [base.uri ?? base, ...names.map(encodeURIComponent)].join('/');
  }

  get path() {
    return fileURLToPath(this.uri);
  }

  get isPermitted() {
    return [handset.documents, handset.cache].some((folder) => this.path.startsWith(folder));
  }

  get permittedPath() {
    if (!this.isPermitted) throw new Error('Missing permission for accessing the file');
    return this.path;
  }
}

export class Directory extends Entry {
  get exists() {
    return fs.existsSync(this.permittedPath);
  }

  list() {
    return fs.readdirSync(this.permittedPath).map((name) => new File(this, name));
  }

  delete() {
    fs.rmSync(this.permittedPath, { recursive: true });
  }

  create({ idempotent = false, intermediates = false } = {}) {
    if (idempotent && fs.existsSync(this.permittedPath)) return;
    fs.mkdirSync(this.permittedPath, { recursive: intermediates });
  }
}

const directoryAt = (path: string) => new Directory(pathToFileURL(path).href);

export class File extends Entry {
  get parentDirectory() {
    return directoryAt(dirname(this.path));
  }

  get exists() {
    return providedContent.has(this.uri) || (this.isPermitted && fs.existsSync(this.path));
  }

  get size() {
    return providedContent.get(this.uri)?.length ?? fs.statSync(this.path).size;
  }

  get name() {
    return basename(this.path);
  }

  get lastModified() {
    return fs.statSync(this.path).mtimeMs;
  }

  async bytes() {
    return new Uint8Array(providedContent.get(this.uri) ?? fs.readFileSync(this.permittedPath));
  }

  write(bytes: Uint8Array) {
    if (handset.os === 'ios' && bytes.length > handset.freeBytes) throw new Error('Sin espacio');
    fs.writeFileSync(this.permittedPath, bytes.subarray(0, handset.freeBytes));
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.permittedPath), { recursive: true });
    fs.writeFileSync(this.permittedPath, '', { flag: overwrite ? 'w' : 'wx' });
  }

  // After FileSystemFileHandle.kt.
  open() {
    const descriptor = fs.openSync(this.permittedPath, 'r+');
    return {
      writeBytes(bytes: Uint8Array) {
        if (bytes.length > handset.freeBytes) throw new Error('No space left on device');
        fs.writeSync(descriptor, bytes);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  moveSync(target: File, { overwrite = false } = {}) {
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    fs.renameSync(this.permittedPath, target.permittedPath);
    this.uri = target.uri;
  }

  delete() {
    fs.unlinkSync(this.permittedPath);
  }
}

export const FileMode = { WriteOnly: 'w' };

export const Paths = {
  get document() {
    return directoryAt(handset.documents);
  },
  get cache() {
    return directoryAt(handset.cache);
  },
};
