import {useTranslation} from 'react-i18next';

import {confirmAndRun} from './feedback';
import {useRuntime} from './runtime';
import {showName} from '../locales/phrases';
import {revertHorse, revertOwner} from '../services/revert';

const REVERT = {horse: revertHorse, owner: revertOwner};

/** Gives a function that undoes the edits of a horse or owner, or removes a new one, and resolves to whether it did. */
export const useRevert = (kind, record) => {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {id, changeState, ownersLeftOver = []} = record;
  const name = showName(record.name);

  return () => {
    const question =
      changeState === 'new'
        ? {
            title: t('changes.removeTitle', {name}),
            message: t(`${kind}.removeMessage`),
            action: t(`${kind}.remove`),
            done: t(`${kind}.removed`),
          }
        : {
            title: t('changes.undoTitle'),
            message: t('changes.undoMessage', {name}),
            action: t('changes.undo'),
            done: t('changes.undone'),
          };
    if (ownersLeftOver.length > 0) {
      question.message += `\n\n${t('changes.ownersGoToo', {
        count: ownersLeftOver.length,
        names: ownersLeftOver.map(owner => owner.name).join(', '),
      })}`;
    }
    return confirmAndRun(question, () => REVERT[kind](runtime, id));
  };
};
