// firebase-functions writes a debug line for every call and has no log level.
// It captures `console.debug` when it loads, so import this module before it.
console.debug = () => undefined;

export {};
