/** Names are made by the server, never taken from a client. */
export interface FileStore {
  /** The files are durably stored when this returns. */
  put(files: Record<string, Buffer>): Promise<void>;
  /** Fails with the code ENOENT when there is no such file. */
  get(name: string): Promise<Buffer>;
  remove(name: string): Promise<void>;
}
