import {useRef, useState} from 'react';

import {logFailure} from './failureLog';
import {keyOf, useFieldPlaces} from './fieldPlaces';
import {pickFields} from '../../../contract/fields.js';
import {isSameValue, standingProblems} from '../rules/standingProblems';
import {readNumber} from '../rules/typedNumbers';

/** Reads the typed numbers among `values`, and collects what is wrong with them. */
export const readNumbers = (values, fields) => {
  const read = {...values};
  const problems = [];
  for (const field of fields.filter(name => name in values)) {
    const {value, problem} = readNumber(field, values[field]);
    read[field] = value;
    if (problem) {
      problems.push({field, ...problem});
    }
  }
  return {values: read, problems};
};

/**
 * The state of a form, whose fields come in the order of `initial`.
 * `save(entered)` gets the changed values, or all of them when `isNew`. It
 * resolves to `{problems}`, to `{saved}`, or to nothing if the user backed out.
 * A failure is logged under `stage`.
 */
export const useEntry = ({initial, isNew, save, onSaved, stage = 'save'}) => {
  const [start] = useState(initial);
  const [values, setValues] = useState(start);
  const [status, setStatus] = useState({problems: []});
  const latest = useRef(start);
  // A ref, since a second tap or the leave guard can ask before the next render.
  const progress = useRef({
    saving: null,
    isFinished: false,
    isLeaving: false,
  }).current;
  const fields = Object.keys(start);
  const places = useFieldPlaces(fields);

  const changedIn = current =>
    fields.filter(field => !isSameValue(current[field], start[field]));

  const set = changes => {
    const before = latest.current;
    latest.current = {...before, ...changes};
    setValues(latest.current);
    setStatus(held => ({
      ...held,
      problems: standingProblems(held.problems, before, changes),
    }));
  };

  const finish = saved => {
    progress.isFinished = true;
    // A user who has pressed Back has already chosen where to go.
    if (!progress.isLeaving) {
      onSaved?.(saved);
    }
  };

  const saveEntered = async () => {
    setStatus({problems: [], isSaving: true});
    const {current} = latest;
    const outcome = await save(
      pickFields(current, isNew ? fields : changedIn(current)),
    ).catch(failure =>
      failure.code === 'invalid' ? {problems: failure.problems} : {failure},
    );
    setStatus({problems: [], ...outcome});
    if (outcome?.problems) {
      places.revealFirst(outcome.problems);
    } else if (outcome?.failure) {
      logFailure(stage, outcome.failure);
    } else if (outcome?.saved) {
      finish(outcome.saved);
    }
  };

  const submit = async () => {
    if (!progress.isFinished) {
      progress.saving ??= saveEntered().finally(() => {
        progress.saving = null;
      });
      await progress.saving;
    }
  };

  const place = key => ({
    ...places.propsOf(key),
    problem: status.problems.find(problem => keyOf(problem) === key),
  });

  return {
    values,
    latest,
    set,
    submit,
    place,
    bind: field => ({
      ...place(field),
      value: values[field],
      onChange: value => set({[field]: value}),
    }),
    /** Ends the form without saving it, as when its record has been deleted. */
    close: () => finish(),
    progress,
    scroller: places.scroller,
    reveal: places.reveal,
    failure: status.failure,
    isSaving: Boolean(status.isSaving || status.saved),
    hasEdits: changedIn(values).length > 0,
  };
};
