export * from './calls';
export * from './generatePassword';
export * from './users';
