// Every subject's texts. Each file has `es`, and an `en` of the same type, so a
// missing translation fails the type check.
export * as account from './account';
export * as booking from './booking';
export * as common from './common';
export * as history from './history';
export * as home from './home';
export * as partners from './partners';
export * as payments from './payments';
export * as places from './places';
export * as profile from './profile';
export * as ride from './ride';
export * as safety from './safety';
export * as search from './search';
export * as sharing from './sharing';
export * as signIn from './sign-in';
export * as support from './support';
export * as trip from './trip';
