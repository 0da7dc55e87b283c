// Lists what is wrong in the vocabulary's files: all of them, or those named.
import { basename } from 'node:path';
import { findVocabularyFaults } from './vocabularyFaults.js';

const named = process.argv.slice(2).map((path) => basename(path));
const faults = (await findVocabularyFaults()).filter(
  ({ file }) => named.length === 0 || named.includes(file),
);
for (const { file, code, fault } of faults) console.log(`${file}: ${code}: ${fault}`);
console.log(`${faults.length} faults`);
process.exitCode = faults.length > 0 ? 1 : 0;
