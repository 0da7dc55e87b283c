import common from './common.json';
import data from './data.json';
import ideas from './ideas.json';
import inventory from './inventory.json';
import list from './list.json';
import log from './log.json';
import paid from './paid.json';
import preferences from './preferences.json';
import receipt from './receipt.json';

export default {
  ...common,
  ...data,
  ...ideas,
  ...inventory,
  ...list,
  ...log,
  ...paid,
  ...preferences,
  ...receipt,
};
