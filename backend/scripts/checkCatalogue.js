// Lists what is wrong in the recipe files: all of them, or those named.
import { basename } from 'node:path';
import { readRecipeFiles } from '../repository/recipeFiles.js';
import { findCatalogueFaults } from './catalogueFaults.js';

const named = process.argv.slice(2).map((path) => basename(path));
const entries = readRecipeFiles();
const faults = findCatalogueFaults(entries).filter(
  ({ file }) => named.length === 0 || named.includes(file),
);
for (const { file, id, fault } of faults) console.log(`${file}: ${id}: ${fault}`);
console.log(`${faults.length} faults; the catalogue has ${entries.length} recipes`);
process.exitCode = faults.length > 0 ? 1 : 0;
