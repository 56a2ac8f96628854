export * from './calls';
export * from './generatePassword';
export * from './userLists';
export * from './users';
