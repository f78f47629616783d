export { signOut, stopApp } from './endSession';
export * from './password';
export { saveAndStopApp } from './saveAndStopApp';
export * from './signIn';
export { startApp } from './startApp';
export { unlock } from './unlock';
