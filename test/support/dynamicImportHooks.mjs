/**
 * A Node module hook that serves a relative `import()` in a TypeScript file by
 * `require`. Playwright compiles this package to CommonJS, but compiles the
 * target of an `import()` to an ES module that then fails to load. The functions
 * use `import()`, and they run in the test's process.
 */
export function resolve(specifier, context, nextResolve) {
  const { parentURL } = context;
  if (!specifier.startsWith('.') || !parentURL?.endsWith('.ts')) {
    return nextResolve(specifier, context);
  }
  // `import()` awaits a module that exports `then`, so it yields the required module's exports.
  const source = `import { createRequire } from 'node:module';
    const moduleExports = createRequire(${JSON.stringify(parentURL)})(${JSON.stringify(specifier)});
    export const then = onFulfilled => onFulfilled(moduleExports);`;
  return {
    url: `data:text/javascript,${encodeURIComponent(source)}`,
    shortCircuit: true,
  };
}
