import {useLocalQuery} from './localQuery';
import {readSyncMeta} from '../database/syncMeta';

/** "program" or "desk", once it has been read. */
export const useOffice = () =>
  useLocalQuery(['office'], async sql => (await readSyncMeta(sql)).office).data;
