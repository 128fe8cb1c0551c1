import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';

import {useFeedback} from './feedback';
import {useRuntime} from './runtime';
import {watchForUpdate} from '../device/appUpdates';

const isBusy = ({transfer, noteQueue, enqueueRemoval}) =>
  Boolean(transfer.getState().running || useFeedback.getState().question) ||
  noteQueue.enqueue.activeCount > 0 ||
  enqueueRemoval.activeCount > 0;

/**
 * Lets a new build replace the page while this screen shows and `isIdle`. Only for
 * the first screen of a stack, under which no form or recording can be open.
 */
export const useUpdateWhenIdle = isIdle => {
  const runtime = useRuntime();
  const mayUpdate = useIsFocused() && isIdle;
  useEffect(() => {
    if (!mayUpdate) {
      return;
    }
    let isOver = false;
    // In the database's turn, so that a draft that is being saved goes first.
    const stopWatching = watchForUpdate(advance => {
      const advanceIfIdle = () => isOver || isBusy(runtime) || advance();
      // A copy that does not open may need the new build.
      runtime.db.read(advanceIfIdle).catch(advanceIfIdle);
    });
    return () => {
      isOver = true;
      stopWatching();
    };
  }, [mayUpdate, runtime]);
};
