import type { Config } from './config';
import { perServer } from './context';
import { bucketStore } from './files/bucketStore';
import type { FileStore } from './files/FileStore';
import { folderStore } from './files/folderStore';

export const openFileStore = (config: Config): FileStore =>
  config.S3_URL ? bucketStore(config.S3_URL, config) : folderStore(config.DATA_DIR);

export const fileStore = perServer(({ config }) => openFileStore(config));
