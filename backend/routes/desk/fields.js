/**
 * The view for the `field` partial. `options` are `{value, label}`, and make it
 * a choice. Every key is set, since Mustache would look for a missing one in the page.
 */
export const fieldView = (
  {name, options, ...field},
  values = {},
  refusal = undefined,
) => {
  const value = String(values[name] ?? '');
  const problem = refusal?.body.problems?.find(found => found.field === name);
  return {
    name,
    id: name,
    type: 'text',
    hint: '',
    autocomplete: 'off',
    inputmode: '',
    isRequired: false,
    isLongText: false,
    ...field,
    value: field.type === 'password' ? '' : value,
    error: problem?.fault ?? problem?.message ?? '',
    isChoice: Boolean(options),
    options: (options ?? []).map(option => ({
      ...option,
      isChosen: option.value === value,
    })),
  };
};

/** The view for the `fields` partial. A refusal that names none of them is shown above them. */
export const formView = (declared, values, refusal) => {
  const fields = declared.map(field => fieldView(field, values, refusal));
  const isBesideField = fields.some(({error}) => error);
  return {
    fields,
    formError: isBesideField
      ? 'Nothing was saved. Correct what is marked below.'
      : refusal?.message ?? '',
  };
};
