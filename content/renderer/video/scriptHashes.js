import { hash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

const SCRIPT_HASHES_URL = new URL('../../media/scriptHashes.json', import.meta.url);

/** Hashes the fields of exercise that the renderer draws. Captions are not among them. */
export function hashScript({ coachId, name, scene, concerns, steps }) {
  const drawnFields = {
    coachId,
    name,
    scene,
    isForPanic: concerns.includes('panic'),
    steps: steps.map((step) => [step.durationSec, step.action, step.cue, step.hint, step.card]),
  };
  return hash('sha256', JSON.stringify(drawnFields));
}

/** Returns the hash of the script that each video was rendered from, by exercise id. */
export async function readScriptHashes() {
  return JSON.parse(await readFile(SCRIPT_HASHES_URL, 'utf8'));
}

export async function writeScriptHash(exercise) {
  const hashesById = { ...(await readScriptHashes()), [exercise.id]: hashScript(exercise) };
  await writeFile(SCRIPT_HASHES_URL, `${JSON.stringify(hashesById, null, 2)}\n`);
}
