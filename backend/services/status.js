import {readVersion} from './versions.js';
import {PROTOCOL} from '../../contract/api.js';
import {findPublish} from '../database/records.js';
import {findRevisionNumber, listRevisionsAfter} from '../database/revisions.js';

const describeNews = (db, {role, since}) => {
  const held = readVersion(db, since);
  if (!held) {
    return {hasChanges: true, hasOfficeChanges: true};
  }
  const news = listRevisionsAfter(db, held.copy).filter(
    ({number, isOpen}) => isOpen || (role === 'admin' && number > held.prices),
  );
  return {
    hasChanges: news.length > 0,
    hasOfficeChanges: news.some(({isPublish}) => isPublish),
  };
};

/** What a phone asks before it sends or fetches anything. */
export const readStatus = (db, {mark, ...reader}) =>
  db.read(() => {
    const publish = findPublish(db);
    return {
      protocol: PROTOCOL,
      knowsMark: Boolean(findRevisionNumber(db, mark)),
      snapshot: publish
        ? {createdAt: publish.createdAt, ...describeNews(db, reader)}
        : null,
    };
  });
