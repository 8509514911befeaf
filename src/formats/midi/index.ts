export { exportMidi } from './export-midi';
export { importMidi } from './import-midi';
