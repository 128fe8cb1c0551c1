import {useRef} from 'react';

/** Names the place of a problem: a field, or one row of a list field. */
export const keyOf = ({field, index}) =>
  index === undefined ? field : `${field}.${index}`;

/** Knows where a form's fields are, to scroll to one and to move on to the next. */
export const useFieldPlaces = fields => {
  const anchors = useRef({});
  const inputs = useRef({});
  const scroller = useRef(null);
  const rank = key => {
    const [field, index = 1000] = key.split('.');
    return fields.indexOf(field) * 10000 + Number(index);
  };
  const inOrder = keys => [...keys].sort((a, b) => rank(a) - rank(b));

  const reveal = key => {
    scroller.current?.reveal(anchors.current[key]);
  };

  return {
    scroller,
    reveal,
    revealFirst: problems => reveal(inOrder(problems.map(keyOf))[0]),
    propsOf: key => ({
      anchorRef: view => {
        anchors.current[key] = view;
      },
      inputRef: input => {
        inputs.current[key] = input;
      },
      onNext: () => {
        const mounted = inOrder(
          Object.keys(inputs.current).filter(k => inputs.current[k]),
        );
        const next = inputs.current[mounted[mounted.indexOf(key) + 1]];
        return next ? next.focus() : inputs.current[key].blur();
      },
    }),
  };
};
