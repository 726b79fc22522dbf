// Replaces the native layer only: every library's own JavaScript runs on top of it.
// Import this before any device library. The mocks reset before each test.
export * from './system';
export * from './expoModules';
export * from './audio';
export * from './sensors';
export * from './camera';
export * from './frames';
export * from './model';
