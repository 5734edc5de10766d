// One chunk, loaded on first use, keeps the form library out of the start-up bundle.
export { RoutinesSheet } from './routines-sheet';
export { SyllabusSheet } from './syllabus-sheet';
export { TaskSheet } from './task-sheet';
