import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';

const formsOf = value => {
  const forms = [Buffer.from(`${value}`), Buffer.from(`${value}`, 'utf16le')];
  if (typeof value === 'number') {
    const real = Buffer.alloc(8);
    real.writeDoubleBE(value);
    forms.push(real, Buffer.from(real).reverse());
  }
  return forms;
};

/** The names of those `values` that some file under `folder` holds, as text or as a binary number. */
export const findStored = (folder, values) => {
  const files = readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .map(({parentPath, name}) => readFileSync(join(parentPath, name)));
  return Object.keys(values).filter(name =>
    formsOf(values[name]).some(form => files.some(file => file.includes(form))),
  );
};
