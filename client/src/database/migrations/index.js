import firstFormat from './001_first_format';

// A released migration never changes. The database's `user_version` counts those that have run.
export default [firstFormat];
