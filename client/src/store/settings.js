import { commit } from './commit';
import { recordOf, useRecord } from './tables';

/** A single stored record, such as the preferences, that starts as `initial`. */
export const defineSetting = (id, initial) => {
  const read = () => recordOf('settings', id)?.value ?? initial;
  const changesFor = (values) => ({ settings: { put: [{ id, value: { ...read(), ...values } }] } });
  const useValue = () => useRecord('settings', id)?.value ?? initial;
  return {
    read,
    useValue,
    changesFor,
    /** `change` gets the current value and gives the fields to replace. */
    update: (change) => commit(() => changesFor(change(read()))),
  };
};
