/** React Native provides this global, but its type declarations omit it. */
declare const performance: { now(): number };
