export * from './dashboard.ts';
export * from './failing-server.ts';
export * from './long-names.ts';
export * from './settings.ts';
export * from './signing-in.ts';
export * from './studying.ts';
